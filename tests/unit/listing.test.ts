import { describe, expect, it } from 'vitest';

import { BUNDLED_TABLE, listingTableSchema } from '@/domain/listing';

describe('the bundled listing table', () => {
  it('fits its schema', () => {
    expect(listingTableSchema.parse(BUNDLED_TABLE)).toEqual(BUNDLED_TABLE);
  });

  it('lists each code once', () => {
    const codes = BUNDLED_TABLE.stocks.map((stock) => stock.code);
    expect(codes).toEqual([...new Set(codes)]);
  });
});
