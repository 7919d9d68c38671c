import {defineCatalogTests} from '../screens/catalog-tests';
import {findGreenOrBlueLight} from '../screens/night-audit';

describe('in night mode, in French at 320 dp with 200 % text', () => {
  defineCatalogTests(
    {language: 'fr', theme: 'night', width: 320, fontScale: 2},
    findGreenOrBlueLight,
  );
});
