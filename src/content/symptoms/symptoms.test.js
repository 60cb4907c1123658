import { z } from 'zod';
import { symptomPagesIn } from '.';

test.each([
  ['bg', /^[^a-z]{5,}$/],
  ['en', /^[^а-я]{4,}$/],
])('the six pages are whole in %s, and give no dose', (language, script) => {
  const text = z.string().regex(script);
  const section = z.object({ heading: text, body: text });
  const pages = z
    .object({
      title: text,
      sections: section.array().min(3),
      groups: section
        .extend({ substances: z.object({ name: text }).array().min(1) })
        .array()
        .min(2),
      doctor: z.object({
        signs: text.array().min(3),
        babies: text,
        pregnancy: text,
        older: text,
      }),
      emergency: text.array().min(3),
    })
    .array()
    .parse(symptomPagesIn(language));

  expect(pages).toHaveLength(6);
  expect(JSON.stringify(pages)).not.toMatch(
    /\d\s*(mg|ml|мг|мл|tablet|таблет|drop|капк)|times a day|пъти (на ден|дневно)/,
  );
});
