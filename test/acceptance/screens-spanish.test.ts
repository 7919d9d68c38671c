import {defineCatalogTests} from '../screens/catalog-tests';

defineCatalogTests('es');
