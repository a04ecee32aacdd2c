import { searchLine } from './search-line';

const line = {
  startKm: 0,
  endKm: 30,
  stations: [{ id: 's', name: 'Saint-Géry', km: 4 }],
  tunnels: [],
};
const trains = [{ id: 't', code: '57001' }];

test.each([
  ['700', ['57001']],
  ['saint gery', ['Saint-Géry']],
  ['k12 + 350', ['K12+350']],
  ['K45+000', []],
])('searching for "%s" finds %j', (text, expectedNames) => {
  expect(searchLine(line, trains, text).map(({ name }) => name)).toEqual(
    expectedNames
  );
});
