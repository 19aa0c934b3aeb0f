import { expect, it } from 'vitest';

import { listDistinctions } from '@/domain/photo/listDistinctions';

it('lists pairs of candidates before the other look-alikes of the best one', () => {
  const texts = {
    roach: { lookAlikes: { dace: 'Dace are slimmer.', rudd: 'Rudd have an upturned mouth.' } },
    rudd: { lookAlikes: {} },
    ide: { lookAlikes: { rudd: 'Ide have smaller scales.' } },
  };

  const pairs = listDistinctions(['roach', 'rudd', 'ide'], texts).map(({ pair }) => pair.join());

  expect(pairs).toEqual(['roach,rudd', 'rudd,ide', 'roach,dace']);
});
