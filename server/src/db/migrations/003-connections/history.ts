/** The rare scans: those that a block, a removal, a missed scan or an earlier try bears on. */
export const history = /* sql */ `
-- Whether a block or a removal keeps the scanner out. A tag or the visitor form has no issue time.
create function is_barred(owner uuid, scanner uuid, issued_at timestamptz, edition integer)
returns boolean language plpgsql stable as $$
begin
  return blocked_pair(owner, scanner) or exists (
    select from removals r,
      date_trunc('minute', least(r.removed_at, case when r.remover_id = scanner then r.chosen_at end)) removal_minute
    where (r.remover_id, r.removed_id) in ((owner, scanner), (scanner, owner)) and (
      issued_at < removal_minute
      or r.remover_id = owner and (issued_at is null
        -- Editions are one byte and wrap, so "earlier" is the half of the circle behind.
        or issued_at = removal_minute and (edition - r.code_edition) & 255 > 127)));
end $$;

-- The answer to a scan that must change nothing. Its outcome is null for any other.
create function answer_from_history(s scan, out outcome text, out scanner_view json) language plpgsql stable as $$
declare
  earlier meetings;
begin
  select * into earlier from meetings where id = s.id;
  if is_barred(s.owner, s.scanner, s.issued_at, s.edition) then
    outcome := 'refused';
  elsif earlier.id is not null then
    scanner_view := connection_json(s.scanner, earlier.connection_id);
    outcome := case when earlier.scanner_id <> s.scanner then 'id_in_use'
      when scanner_view is null then 'refused'
      when earlier.began_connection then 'created' else 'existing' end;
  elsif exists (select from missed_scans where id = s.id and (scanner_id, owner_id) <> (s.scanner, s.owner)) then
    outcome := 'id_in_use';
  end if;
end $$;

-- Forgets that a pair had parted, and turns their missed scans into meetings.
create function settle_history(s scan, now timestamptz) returns void language plpgsql as $$
declare
  missed missed_scans;
  met meetings;
begin
  delete from removals where s.began and (remover_id, removed_id) in ((s.owner, s.scanner), (s.scanner, s.owner));
  for missed in
    with picked_up as (
      delete from missed_scans where (scanner_id, owner_id) in ((s.owner, s.scanner), (s.scanner, s.owner)) returning *
    ) select * from picked_up where lapses_at > now order by scanned_at
  loop
    insert into meetings values (missed.id, s.connection, missed.show_id, missed.scanned_at, missed.scanner_id,
      missed.owner_id, s.began and missed.id = s.id, missed.scanner_id, status_at(missed.scanner_id, missed.show_id))
    on conflict do nothing returning * into met;
    perform meet_at(array[met], now), add_note(missed.scanner_id, missed.owner_id, missed.note);
  end loop;
end $$;
`;
