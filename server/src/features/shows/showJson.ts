/** SQL that builds a Show from a show `s`, as the member in `$1` sees it. */

const FACES = 5;
// Reading a crowd in order beats probing it for each connection, until it is about 15 times as many people.
const CROWD_IS_SMALL = /* sql */ `s.going_count <= 300
  or s.going_count <= (select 15 * count(*) from edges where member_id = (select $1::uuid))`;

export const placeJson = /* sql */ `json_build_object('id', v.id, 'name', v.name, 'address', v.address,
  'lat', v.lat, 'lng', v.lng, 'timeZone', v.time_zone)`;

/**
 * The viewer's connections who are going or went. `is true` has them hashed once for a whole list of shows,
 * and `offset 0` keeps each check against a crowd a single index probe.
 */
export const connectionsGoing = (limit: number | 'all') => /* sql */ `(
  select case when cardinality(ids) = 0 then '[]' else array_to_json(array(
    select person_json(u) from users u where u.id = any(ids) order by u.name_key, u.id)) end
  from (select case when ${CROWD_IS_SMALL}
    then array(
      select a.user_id from attendance a
      where a.show_id = s.id
        and (a.user_id in (select peer_id from edges where member_id = (select $1::uuid)) and a.status <> 'interested') is true
      order by a.user_id limit ${limit})
    else array(
      select e.peer_id from edges e
      where e.member_id = (select $1) and exists (
        select from attendance a where a.user_id = e.peer_id and a.show_id = s.id and a.status <> 'interested' offset 0)
      order by e.peer_id limit ${limit})
  end offset 0) going (ids))`;

/** JSON as text, which a list joins without parsing. The viewer's plans are hashed once too. */
export const showText = /* sql */ `concat('{', s.fixed_json, ',"goingCount":', s.going_count, ',"myStatus":',
  case when s.id in (select show_id from attendance where user_id = (select $1::uuid))
    then (select to_json(status) from attendance where user_id = $1 and show_id = s.id) else 'null' end,
  ',"faces":', case when s.going_count = 0 then '[]' else ${connectionsGoing(FACES)} end, '}')`;

export const showJson = /* sql */ `${showText}::json`;
