/** Keeps the summary on each edge exact. Locks are taken in the order users, shows, connections. */
export const edgeUpkeep = /* sql */ `
-- Favourites in common, then artists of shows that both marked attended, each once.
create function shared_artists(member uuid, peer uuid) returns text[] language plpgsql stable as $$
begin
  return array(
    select name from (
      select distinct on (key) name, place from (
        select favourite.key, favourite.name, favourite.place
        from users mine, users theirs,
          unnest(mine.artist_keys, mine.favourite_artists) with ordinality favourite (key, name, place)
        where mine.id = member and theirs.id = peer and favourite.key = any(theirs.artist_keys)
        union all
        select s.artist_key, s.artist, null
        from attendance mine join attendance theirs using (show_id) join shows s on s.id = show_id
        where mine.user_id = member and theirs.user_id = peer
          and mine.status = 'attended' and theirs.status = 'attended'
      ) candidates order by key, place, name
    ) artists order by place, name);
end $$;

create function last_show_of(connection uuid) returns uuid language plpgsql stable as $$
begin
  return (select s.id from meetings m join shows s on s.id = m.show_id
    where m.connection_id = connection order by s.starts_at desc, s.id limit 1);
end $$;

-- Lets connected pairs see each other. Members in the second list are shown a notice of it.
create function open_edges(pairs connections[], notified uuid[]) returns void language plpgsql as $$
begin
  insert into edges (member_id, peer_id, connection_id, unseen, shared_artist_count, last_met_at, last_show_id)
  select unnest(array[user_a, user_b]), unnest(array[user_b, user_a]), id,
    unnest(array[user_a = any(notified), user_b = any(notified)]), shared, last_met, last_show
  from (
    select *, cardinality(shared_artists(user_a, user_b)) as shared, last_show_of(id) as last_show,
      (select coalesce(max(met_at), 'epoch') from meetings where connection_id = c.id) as last_met
    from unnest(pairs) c offset 0) summaries;
end $$;

create function follow_meeting() returns trigger language plpgsql as $$
begin
  update edges set last_met_at = greatest(last_met_at, new.met_at), last_show_id = last_show_of(connection_id)
  where connection_id = new.connection_id;
  return null;
end $$;
create trigger follow_new_meeting after insert on meetings
  for each row when (not new.began_connection) execute function follow_meeting();
create trigger follow_meeting after update of show_id on meetings for each row execute function follow_meeting();

create function recount_shared_artists(ids uuid[]) returns void language plpgsql as $$
begin
  if cardinality(ids) = 0 then return; end if;
  -- Waiting here first lets the count see whatever the other side has just saved.
  perform from connections where id = any(ids) order by id for no key update;
  update edges set shared_artist_count = cardinality(shared_artists(member_id, peer_id))
  where connection_id = any(ids);
end $$;

create function follow_favourites() returns trigger language plpgsql as $$
declare
  changed text[] := array(
    select key from unnest(old.artist_keys || new.artist_keys) key
    where (key = any(old.artist_keys)) <> (key = any(new.artist_keys)));
begin
  -- People who add or drop the same artist take turns, so that the second sees what the first did.
  perform pg_advisory_xact_lock(hashtext('favourite'), turn)
  from (select distinct hashtext(key) & 63 as turn from unnest(changed) key order by 1) turns;
  perform recount_shared_artists(array(
    select connection_id from edges
    where member_id = new.id and (select artist_keys from users where id = peer_id) && changed));
  return null;
end $$;
create trigger follow_favourites after update of artist_keys on users
  for each row when (old.artist_keys <> new.artist_keys) execute function follow_favourites();

-- Makes a change of status wait for a connection that its member is making, and the other way round.
create function lock_attendee() returns trigger language plpgsql as $$
begin
  perform from users where id = coalesce(new.user_id, old.user_id) for no key update;
  return coalesce(new, old);
end $$;
create trigger lock_attendee before insert or update or delete on attendance
  for each row execute function lock_attendee();

create function follow_attendance() returns trigger language plpgsql as $$
declare
  changed attendance := coalesce(new, old);
  show_is_gone boolean;
  peers uuid[];
begin
  if (old.status is not distinct from 'attended') = (new.status is not distinct from 'attended') then
    return null;
  end if;
  perform from shows where id = changed.show_id for no key update;
  show_is_gone := not found;
  -- The offset keeps this to one probe for each connection, however big the crowd.
  -- Postponing a show turns all who attended to going in one statement, before this runs for any of them.
  peers := array(select peer_id from edges e where member_id = changed.user_id and (show_is_gone or exists (
    select from attendance where user_id = e.peer_id and show_id = changed.show_id
      and (status = 'attended' or status = 'going' and new.status = 'going') offset 0)));
  if cardinality(peers) > 0 then
    perform recount_shared_artists(array(
      select (select connection_id from edges where member_id = changed.user_id and peer_id = peer) from unnest(peers) peer));
  end if;
  return null;
end $$;
create trigger follow_attendance after insert or update or delete on attendance
  for each row execute function follow_attendance();

create function follow_show() returns trigger language plpgsql as $$
begin
  perform recount_shared_artists(array(
    select e.connection_id from attendance mine
    join edges e on e.member_id = mine.user_id and e.member_id < e.peer_id
    join attendance theirs on theirs.user_id = e.peer_id and theirs.show_id = new.id
    where mine.show_id = new.id and mine.status = 'attended' and theirs.status = 'attended'));
  update edges set last_show_id = last_show_of(connection_id)
  where connection_id in (select connection_id from meetings where show_id = new.id);
  return null;
end $$;
create trigger follow_show after update of artist_key, starts_at on shows
  for each row when (old.artist_key <> new.artist_key or old.starts_at <> new.starts_at)
  execute function follow_show();
`;
