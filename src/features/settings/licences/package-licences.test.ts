import { dependencies } from '../../../../package.json';

import packageLicences from './package-licences.json';

test('every dependency has a licence entry, as `npm run generate:licences` writes it', () => {
  const packageNames = packageLicences.flatMap((entry) => entry.packageNames);

  expect(packageNames.sort()).toEqual(Object.keys(dependencies).sort());
});
