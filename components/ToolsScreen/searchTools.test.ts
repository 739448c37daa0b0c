import { searchTools } from './searchTools';

function searchToolIds(query: string) {
  return searchTools(query).map((tool) => tool.id);
}

test.each([
  ['wifi', 'wifiCard'],
  [' Wi-Fi ', 'wifiCard'],
  ['ＱＲ', 'qrCode'],
  ['qrcode', 'qrCode'],
  ['flashcards', 'flashCards'],
  ['labels', 'label'],
  ['business card', 'card'],
  ['to do', 'todo'],
  ['pdf', 'documents'],
  ['二维码', 'qrCode'],
  ['课表', 'timetable'],
])('the query "%s" finds %s first', (query, expectedId) => {
  expect(searchToolIds(query)[0]).toBe(expectedId);
});

test('a name match precedes a keyword match', () => {
  expect(searchToolIds('qr')).toEqual(['qrCode', 'wifiCard']);
});

test('regular expression syntax in a query is literal', () => {
  expect(searchToolIds('.*(')).toEqual([]);
});
