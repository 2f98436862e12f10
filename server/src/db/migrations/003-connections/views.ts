/** A connection as replies carry it. */
export const views = /* sql */ `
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
`;
