import {findAxeViolations} from '../screens/axe-audit';
import {defineCatalogTests} from '../screens/catalog-tests';

describe('with axe, in Spanish at 320 dp', () => {
  defineCatalogTests(
    {language: 'es', theme: 'light', width: 320},
    findAxeViolations,
  );
});
