/** What a meeting leaves behind: notes, journal entries and a plan. */
export const effects = /* sql */ `
-- The server's side of joinNotes in core.
create function join_notes(earlier text, later text) returns text language sql immutable
  return case when right(E'\\n\\n' || earlier, length(later) + 2) = E'\\n\\n' || later then earlier
    else nullif(concat_ws(E'\\n\\n', earlier, later), '') end;

create function add_note(author uuid, about uuid, note text) returns void language plpgsql as $$
begin
  if note <> '' then
    insert into notes values (author, about, note)
    on conflict (author_id, about_id) do update set text = join_notes(notes.text, note);
  end if;
end $$;

create function status_at(member uuid, show uuid) returns text language plpgsql stable strict as $$
begin
  return (select status from attendance where user_id = member and show_id = show);
end $$;

-- Puts each meeting's show in the journals of its locked pair, and marks the chooser alone.
create function meet_at(met meetings[], now timestamptz) returns void language plpgsql as $$
begin
  met := array(select m from unnest(met) m where show_id is not null);
  if cardinality(met) = 0 then return; end if;
  insert into journal_entries (user_id, show_id)
  select unnest(array[scanner_id, owner_id]), show_id from unnest(met) on conflict do nothing;
  -- Nobody has attended a show that is yet to start.
  insert into attendance (user_id, show_id, status, updated_at)
  select chooser_id, show_id, case when starts_at <= now then 'attended' else 'going' end, now
  from unnest(met) m, lateral (select starts_at from shows where id = m.show_id and not cancelled offset 0) show
  where chooser_id is not null and status_before is distinct from 'attended'
  on conflict (user_id, show_id) do update set status = excluded.status, updated_at = now;
end $$;
`;
