/** Making a connection is one function, so that it is atomic and takes one round trip. */
export const connecting = /* sql */ `
create function met_show_json(s shows, v venues) returns json language sql stable
  return json_build_object('id', s.id, 'artist', s.artist, 'venueName', v.name, 'startsAt', s.starts_local);

create function utc_text(moment timestamptz) returns text language sql stable
  return to_char(moment, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A connection as each side sees it, while they may.
create view connection_sides as
select e.member_id, c.id as connection_id,
  json_build_object('id', c.id, 'person', (select profile_json(u) from users u where u.id = e.peer_id),
    'method', c.method, 'createdAt', utc_text(c.created_at),
    'shows', case when e.last_show_id is null then '[]' else array_to_json(array(
      select met_show_json(s, v) from shows s join venues v on v.id = s.venue_id
      where s.id = any(array(select show_id from meetings where connection_id = c.id))
      order by s.starts_at desc, s.id)) end,
    'meetings', array_to_json(array(
      select json_build_object('id', m.id, 'metAt', utc_text(m.met_at), 'showId', m.show_id)
      from meetings m where m.connection_id = c.id order by m.met_at desc, m.id limit 100)),
    'sharedArtists', case when e.shared_artist_count > 0 then shared_artists(e.member_id, e.peer_id) else '{}' end,
    'note', (select text from notes where author_id = e.member_id and about_id = e.peer_id),
    'unseen', e.unseen) as view
from connections c join edges e on e.connection_id = c.id;

-- A function keeps its plan, which the view does not.
create function connection_json(member uuid, connection uuid) returns json language plpgsql stable as $$
begin
  return (select view from connection_sides where connection_id = connection and member_id = member);
end $$;

-- Whether a block or a removal keeps the scanner out. A tag or the visitor form has no issue time.
create function is_barred(owner uuid, scanner uuid, issued_at timestamptz, edition integer)
returns boolean language plpgsql stable as $$
begin
  return blocked_pair(owner, scanner) or exists (
    select from removals r, date_trunc('minute', r.removed_at) removal_minute
    where (r.remover_id, r.removed_id) in ((owner, scanner), (scanner, owner)) and (
      issued_at < removal_minute
      or r.remover_id = owner and (issued_at is null
        -- Editions are one byte and wrap, so "earlier" is the half of the circle behind.
        or issued_at = removal_minute and (edition - r.code_edition) & 255 > 127)));
end $$;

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

-- Puts a show in the journals of a locked pair, and marks the chooser alone. Returns their status until now.
create function meet_at(show uuid, one uuid, other uuid, chooser uuid, now timestamptz)
returns text language plpgsql as $$
declare
  before text;
begin
  if show is null then return null; end if;
  insert into journal_entries (user_id, show_id) values (one, show), (other, show) on conflict do nothing;
  if chooser is null then return null; end if;
  select status into before from attendance where user_id = chooser and show_id = show;
  -- Nobody has attended a show that is yet to start.
  if before is null then
    insert into attendance (user_id, show_id, status, updated_at)
    select chooser, id, case when starts_at <= now then 'attended' else 'going' end, now
    from shows where id = show and not cancelled;
  elsif before <> 'attended' then
    update attendance set status = case when starts_at <= now then 'attended' else 'going' end, updated_at = now
    from shows where user_id = chooser and show_id = show and id = show and not cancelled;
  end if;
  return before;
end $$;

create function connect_pair(
  meeting uuid, scanner uuid, owner uuid, how text, show uuid, chooser uuid, scanner_note text,
  owner_note text, met timestamptz, issued_at timestamptz, edition integer, now timestamptz,
  out outcome text, out scanner_view json, out owner_view json
) language plpgsql as $$
declare
  connection uuid;
  members integer;
  began boolean;
  has_history boolean;
  earlier meetings;
  missed missed_scans;
  side connection_sides;
begin
  -- Scans, blocks and removals between two people take turns on these rows.
  perform from users where id in (scanner, owner) order by id for no key update;
  get diagnostics members = row_count;
  -- A statement of its own, so that it sees what was committed during the wait. Most pairs have no history,
  -- and skip every step that deals with one.
  select (select id from connections where user_a = least(scanner, owner) and user_b = greatest(scanner, owner)),
    exists (select from meetings where id = meeting)
    or exists (select from missed_scans where id = meeting or owner_id = any(array[scanner, owner]))
    or exists (select from blocks where blocked_id = any(array[scanner, owner]))
    or exists (select from removals where removed_id = any(array[scanner, owner]))
  into connection, has_history;
  began := connection is null;

  outcome := 'refused';
  if members < 2 then return; end if;
  if has_history then
    if is_barred(owner, scanner, issued_at, edition) then return; end if;
    select * into earlier from meetings where id = meeting;
    if found then
      scanner_view := connection_json(scanner, earlier.connection_id);
      outcome := case when earlier.scanner_id <> scanner then 'id_in_use'
        when scanner_view is null then 'refused'
        when earlier.began_connection then 'created' else 'existing' end;
      return;
    end if;
    if exists (select from missed_scans where id = meeting and (scanner_id, owner_id) <> (scanner, owner)) then
      outcome := 'id_in_use';
      return;
    end if;
  end if;

  if began then
    connection := ordered_id(now);
    insert into connections values (connection, least(scanner, owner), greatest(scanner, owner), how, now);
  end if;

  if has_history then
    delete from removals where began and (remover_id, removed_id) in ((owner, scanner), (scanner, owner));
    for missed in
      with picked_up as (
        delete from missed_scans where (scanner_id, owner_id) in ((owner, scanner), (scanner, owner)) returning *
      ) select * from picked_up where lapses_at > now order by scanned_at
    loop
      insert into meetings values (missed.id, connection, missed.show_id, missed.scanned_at, missed.scanner_id,
        missed.owner_id, began and missed.id = meeting, missed.scanner_id,
        meet_at(missed.show_id, scanner, owner, missed.scanner_id, now)) on conflict do nothing;
      perform add_note(missed.scanner_id, missed.owner_id, missed.note);
    end loop;
  end if;

  -- The meeting is there already when it is one of the missed scans.
  insert into meetings values (meeting, connection, show, met, scanner, owner, began, chooser,
    meet_at(show, scanner, owner, chooser, now)) on conflict do nothing;
  perform add_note(scanner, owner, scanner_note), add_note(owner, scanner, owner_note);

  if began then
    perform open_edges(connection, scanner, owner, true);
  else
    update edges set unseen = true where member_id = owner and peer_id = scanner and not unseen;
  end if;
  outcome := case when began then 'created' else 'existing' end;
  for side in select * from connection_sides where connection_id = connection loop
    if side.member_id = scanner then scanner_view := side.view; else owner_view := side.view; end if;
  end loop;
end $$;
`;
