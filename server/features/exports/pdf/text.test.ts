import { expect, test } from 'vitest';
import { loadFallbackTypefaces } from './fonts';
import { splitIntoLines } from './textLines';
import { splitIntoRuns } from './textRuns';

async function listRunTexts(text: string): Promise<string[]> {
  const runs = splitIntoRuns(text, await loadFallbackTypefaces(text));
  return runs.map((run) => run.text);
}

test.each([
  'Ольга Петренко',
  'Nguyễn Thị Hương',
  '王伟',
  '陳美玲 (Mei-Ling Chan)',
  '髙橋 さくら',
  '𠮷田 ケンジ',
  '김민준',
  'लक्ष्मी श्रीवास्तव',
  'কৃষ্ণা চৌধুরী',
  'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ',
  'હર્ષિત પટેલ',
  'ப்ரியா முருகன்',
  'శ్రీనివాస్ రెడ్డి',
  'ಲಕ್ಷ್ಮಿ ಕೃಷ್ಣ',
  'ഉണ്ണികൃഷ്ണൻ നായർ',
  'නිමල් පෙරේරා',
  'ପ୍ରିୟା ମିଶ୍ର',
  'สมศักดิ์',
  'សុខ',
  'အောင်ကျော်',
  'ኃይሌ',
])('a font has every character of %s', async (name) => {
  expect((await listRunTexts(name)).join('')).toBe(name);
});

test('an Urdu name is one run, so that its letters join and its words go right to left', async () => {
  expect(await listRunTexts('عائشہ چوہدری-بٹ')).toHaveLength(1);
});

test('a script that no font has is printed in Latin letters', async () => {
  expect(await listRunTexts('བསྟན')).toEqual(['bstn']);
});

test('text that the embedded font covers loads no other font', async () => {
  expect(await loadFallbackTypefaces('Łukasz O’Neill – Ольга')).toEqual([]);
});

test.each([
  ['Ann\nLee', ['Ann Lee']],
  ['Ann Marie Lee', ['Ann Marie', 'Lee']],
  ['Okafor-Hughes', ['Okafor-', 'Hughes']],
  ['Featherstonehaugh', ['Feathersto', 'nehaugh']],
])('%j breaks into the lines %j', (text, expectedLines) => {
  expect(splitIntoLines(text, (line) => line.length <= 10)).toEqual(
    expectedLines,
  );
});
