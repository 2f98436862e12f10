/** The bundled list has one name a place, sometimes English and sometimes local. These are others that people type. */

/** By the listed name and country. */
export const OTHER_CITY_NAMES: Record<string, string[]> = {
  'Antwerpen BE': ['Anvers'],
  'Athens GR': ['Athina', 'Αθήνα'],
  'Beijing CN': ['北京'],
  'Belgrade RS': ['Beograd', 'Београд'],
  'Bengaluru IN': ['Bangalore'],
  'Brussels BE': ['Bruxelles'],
  'Bucharest RO': ['București'],
  'Copenhagen DK': ['København'],
  'Florence IT': ['Firenze'],
  'Genève CH': ['Geneva'],
  'Genoa IT': ['Genova'],
  'Gent BE': ['Ghent'],
  'Göteborg SE': ['Gothenburg'],
  'Hannover DE': ['Hanover'],
  'Köln DE': ['Cologne', 'Koeln'],
  'Kyiv UA': ['Kiev', 'Київ'],
  'Lisbon PT': ['Lisboa'],
  'Mexico City MX': ['Ciudad de México', 'CDMX'],
  'Milan IT': ['Milano'],
  'Moscow RU': ['Moskva', 'Москва'],
  'Munich DE': ['München', 'Muenchen'],
  'Naples IT': ['Napoli'],
  'New York City US': ['NYC'],
  'Nürnberg DE': ['Nuremberg', 'Nuernberg'],
  'Osaka JP': ['大阪'],
  'Prague CZ': ['Praha'],
  'Rome IT': ['Roma'],
  'Seoul KR': ['서울'],
  'Sevilla ES': ['Seville'],
  'Shanghai CN': ['上海'],
  'St. Louis US': ['Saint Louis'],
  'Taipei TW': ['台北', '臺北'],
  'The Hague NL': ['Den Haag'],
  'Tokyo JP': ['東京'],
  'Turin IT': ['Torino'],
  'Vienna AT': ['Wien'],
  'Warsaw PL': ['Warszawa'],
};

const OTHER_COUNTRY_NAMES: Record<string, string[]> = { GB: ['UK'], US: ['USA'] };
const inEnglish = new Intl.DisplayNames('en', { type: 'region' });

export const countryNames = (code: string) => [
  inEnglish.of(code) ?? code,
  ...(OTHER_COUNTRY_NAMES[code] ?? []),
];
