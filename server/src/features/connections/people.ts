import { prepared } from '../../db/prepared';
import { PAGE_SIZE } from './queries';

type Page = [memberId: string, search: string | null, beforeTime: string | null, beforeId: string | null];

/** One page of People, last met first. `items` is JSON text, and `next` the sort key to go on from. */
export const listPeople = prepared<{ items: string; next: string[] | null }, Page>(
  'list-people',
  /* sql */ `
  with page as (
    select e.*, row_number() over (order by last_met_at desc, connection_id desc) as place
    from edges e
    where member_id = $1
      and (last_met_at, connection_id)
        < (coalesce($3::timestamptz, 'infinity'), coalesce($4::uuid, '00000000-0000-0000-0000-000000000000'))
      and ($2::text is null
        or (select strpos(concat_ws(' ', name_key, replace(handle, '_', ''), array_to_string(artist_keys, ' ')), $2) > 0
          from users where id = e.peer_id)
        or (select bool_or(strpos(s.artist_key, $2) > 0) from meetings m join shows s on s.id = m.show_id
          where m.connection_id = e.connection_id))
    order by last_met_at desc, connection_id desc
    limit ${PAGE_SIZE + 1}
  )
  select
    array_to_json(array(
      select json_build_object('id', connection_id,
        'person', (select person_json(u) from users u where u.id = peer_id),
        'sharedArtistCount', shared_artist_count,
        'lastShow', (select met_show_json(s, v) from shows s join venues v on v.id = s.venue_id
          where s.id = last_show_id))
      from page where place <= ${PAGE_SIZE} order by place))::text as items,
    (select array[utc_text(last_met_at), connection_id::text] from page
      where place = ${PAGE_SIZE} and exists (select from page where place > ${PAGE_SIZE})) as next`,
);
