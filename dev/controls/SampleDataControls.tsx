import type { Phone } from '@/services/phone';

import { writeSampleData } from '../sampleData/writeSampleData';
import { DevButton } from './DevButton';

// Loaded on demand, because the generator imports the whole guide.
const loadGenerator = () => import('../sampleData/createSampleData');

async function loadSeason({ db, clock }: Phone) {
  const { createSampleSeason } = await loadGenerator();
  await writeSampleData(db, createSampleSeason({ endsAt: clock.now() }));
}

async function loadHistory({ db, clock }: Phone, catchCount: number) {
  const { createSampleHistory } = await loadGenerator();
  await writeSampleData(db, createSampleHistory({ endsAt: clock.now(), catchCount }));
}

export function SampleDataControls() {
  return (
    <section>
      <h2>Sample data</h2>
      <DevButton label="Sample season" action={loadSeason} />
      <DevButton label="500 catches" action={(phone) => loadHistory(phone, 500)} />
      <DevButton label="5,000 catches" action={(phone) => loadHistory(phone, 5000)} />
    </section>
  );
}
