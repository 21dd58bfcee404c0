import { pickLanguage } from '../src/i18n';
import { en } from '../src/i18n/en';
import { ja } from '../src/i18n/ja';
import { ko } from '../src/i18n/ko';

/** Each key with the names that its text takes: `alert.closed timeframe`. */
const outline = (messages) =>
  Object.entries(messages).flatMap(([group, texts]) =>
    Object.entries(texts).map(([key, text]) =>
      [`${group}.${key}`, text ? 'filled' : 'empty', ...(text.match(/{{\w+}}/g) ?? []).sort()].join(
        ' ',
      ),
    ),
  );

test.each([
  ['Korean', ko],
  ['Japanese', ja],
])('%s has every key, with the same placeholders', (_, messages) => {
  expect(outline(messages).sort()).toEqual(outline(en).sort());
  expect(messages.date.weekdays.split(' ')).toHaveLength(7);
  expect(messages.date.months.split(' ')).toHaveLength(12);
});

test('no text needs plural rules, which Hermes lacks', () => {
  expect(outline(en).filter((line) => line.includes('{{count}}'))).toEqual([]);
});

test('the first known device language is taken, else English', () => {
  expect([['ja', 'ko'], ['de', 'ko'], ['de'], []].map(pickLanguage)).toEqual([
    'ja',
    'ko',
    'en',
    'en',
  ]);
});
