import { parseProductRecord } from '../../src/domain/open-food-facts/parse-product-record';
import sampleProducts from '../product-server/sample-products.json';

export const SAMPLE_RECORDS = sampleProducts.map(({ code, product }) => parseProductRecord(code, product));
