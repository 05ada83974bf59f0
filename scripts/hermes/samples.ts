/** Text as people type and paste it, in the scripts and forms that engines are likeliest to read differently. */
// prettier-ignore
export const TYPED = [
  '', '  DHAKA\u00A0 ', 'ঢাকা', 'বগু\u09DCা', 'বগু\u09A1\u09BCা', 'শ্রাবন্তী', 'José D’Costa', 'anne-marie', 'İSTANBUL', 'Straße',
  'ΟΔΥΣΣΕΑΣ', 'Иван Петров', 'أَحْمَد', '王小明', 'ｶﾞｲﾄﾞ', '𠮷野 😀', 'a\uD800b\u200B\u0000', 'one\r\n\r\n\r\ntwo',
  'O−', 'o-ve', 'AB ', 'B (+)', 'এবি পজিটিভ', 'O negative',
  '০১৮১২৩৪৫৬৭৮', '01412-345678', '+44 20 7946 0958', '123', '٤٢', '𝟗', '−5', '1.5', '0,50', '1,50,000', '18.60', '1 234,5',
  '2026-01-01', '২০২৬-০২-২৮', '2026-02-30', '2020-13', '2027-03-28T18:00', '2027-03-28T18:00:00+02:00',
  'March 2011', 'মার্চ ২০১১', '2011年3月', '25/03/2011', 'Present',
  'C++', 'c#', 'JS', '.NET', 'bangla', 'bd', 'BDT', 'true', 'rumi@example.org', 'https://example.org/ক?a=1', 'www.example.org',
  'javascript:alert(1)', '<b>&"</b>', '0199C82C-C000-7000-8000-000000000001',
];

export const POINTS = [
  { lat: 0, lng: 0 },
  { lat: 23.8103, lng: 90.4125 },
  { lat: -0.001, lng: -179.995 },
  { lat: 90, lng: 12 },
];

export const DAYS = ['2024-02-29', '2026-01-01', '2026-03-31', '2026-04-01', '2026-12-31'];
