import { createFormat } from './format';

const bg = createFormat('bg');
const plain = text => text.replaceAll('\u00a0', ' ');

test('figures are written the Bulgarian way', () => {
  expect(
    [
      bg.money(148),
      bg.distance(347),
      bg.distance(998),
      bg.distance(12400),
      bg.date('2027-01-07'),
    ].map(plain),
  ).toEqual(['1,48 €', '350 м', '1,0 км', '12 км', '07.01.2027']);
});

test('a unit price counts what each unit holds', () => {
  const ampoules = millilitres => ({
    size: 10,
    unit: 'ampoule',
    content: { amount: millilitres, unit: 'ml' },
  });
  expect(
    [bg.unitPrice(1000, ampoules(2)), bg.unitPrice(1000, ampoules(5))].map(
      plain,
    ),
  ).toEqual(['0,50 € / ml', '0,20 € / ml']);
});
