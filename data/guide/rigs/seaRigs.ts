import type { Rig } from '@/types/rig';

import { bait, bead, hook, knot, length, link, lure, mainLine, weight } from './parts';

/** About 4.5 kg for every 28 g of lead: the beach caster's rule of ten pounds to the ounce. */
const CASTING_STRENGTH = { mm: [0.7, 0.8], kg: [27, 36] } as const;

const BEACH_LINE = [
  mainLine('mono', { mm: [0.35, 0.4], kg: [7, 10] }),
  knot('albright'),
  length('shock-leader', 'mono', { cm: [800, 1000], ...CASTING_STRENGTH }),
];

export const SEA_RIGS = {
  'flying-collar': {
    id: 'flying-collar',
    names: {
      en: 'Flying collar',
      sv: 'Bomtackel med lång tafs',
      nl: 'Afhouder met lange wapperlijn',
      de: 'Nachläufer-Montage',
      fr: 'Montage à long traînard',
      da: 'Bomtakel med langt forfang',
      nb: 'Bomtakkel med lang fortom',
    },
    difficulty: 'moderate',
    minutes: 7,
    lies: 'midwater',
    parts: [
      mainLine('braid', { mm: [0.2, 0.25], kg: [14, 20] }),
      weight('boat-lead', [170, 280], { hanger: 'long-boom' }),
      bead('buffer-bead'),
      link('swivel', 'uni'),
      length('trace', 'fluoro', { cm: [250, 350], mm: [0.45, 0.5], kg: [11, 14] }),
      hook('forged', ['4/0', '6/0'], lure('soft-sand-eel', [11, 18]), { tie: 'uni' }),
    ],
  },
  'feather-string': {
    id: 'feather-string',
    names: {
      en: 'Feather string',
      sv: 'Häckla',
      nl: 'Verenpaternoster',
      de: 'Federpaternoster',
      fr: 'Mitraillette',
      da: 'Fjerforfang',
      nb: 'Hekle',
    },
    difficulty: 'easy',
    minutes: 12,
    lies: 'midwater',
    parts: [
      mainLine('braid', { mm: [0.18, 0.23], kg: [14, 20] }),
      link('swivel', 'uni'),
      length('leader', 'mono', { cm: [120, 150], mm: [0.5, 0.6], kg: [14, 20] }),
      {
        kind: 'branch',
        type: 'dropper-loop',
        count: 3,
        tie: 'dropper-loop',
        spacingCm: [25, 30],
        parts: [hook('single', ['2', '1/0'], lure('mackerel-feathers', [4, 6]))],
      },
      weight('pear', [40, 85], { tie: 'figure-eight-loop' }),
    ],
  },
  'pirk-and-dropper': {
    id: 'pirk-and-dropper',
    names: {
      en: 'Pirk and dropper',
      sv: 'Pilk med upphängare',
      nl: 'Pilker met bijvanger',
      de: 'Pilker mit Beifänger',
      fr: 'Pilker et teaser',
      da: 'Pirk med ophænger',
      nb: 'Pilk med opphenger',
    },
    difficulty: 'moderate',
    minutes: 8,
    lies: 'above-bed',
    parts: [
      mainLine('braid', { mm: [0.23, 0.28], kg: [18, 25] }),
      link('swivel', 'uni'),
      length('leader', 'mono', { cm: [120, 150], mm: [0.7, 0.8], kg: [23, 30] }),
      {
        kind: 'branch',
        type: 'dropper-loop',
        count: 1,
        tie: 'dropper-loop',
        spacingCm: [50, 70],
        parts: [hook('forged', ['6/0', '8/0'], lure('rubber-eel', [10, 14]))],
      },
      link('snap', 'uni'),
      hook('treble', ['2/0', '5/0'], lure('pirk', [12, 18], { weightG: [100, 300] })),
    ],
  },
  'two-hook-flapper': {
    id: 'two-hook-flapper',
    names: {
      en: 'Two-hook flapper',
      sv: 'Tvåkrokstackel för surf',
      nl: 'Tweehaaks wapperlijn',
      de: 'Zwei-Haken-Brandungsvorfach',
      fr: 'Montage à deux empiles',
      da: 'Tokrogs surfforfang',
      nb: 'Tokroks surftakkel',
    },
    difficulty: 'advanced',
    minutes: 15,
    lies: 'touching-bed',
    parts: [
      ...BEACH_LINE,
      link('swivel', 'uni'),
      length('body', 'mono', { cm: [120, 150], ...CASTING_STRENGTH }),
      {
        kind: 'branch',
        type: 'trapped-swivel',
        count: 2,
        parts: [
          length('snood', 'mono', { cm: [30, 45], mm: [0.35, 0.4], kg: [7, 10] }),
          hook('long-shank', ['4', '1'], bait('lugworm', { pieces: [1, 2] }), {
            tie: 'improved-clinch',
          }),
        ],
      },
      link('lead-link', 'uni'),
      weight('grip-lead', [110, 150]),
    ],
  },
  'pulley-pennell': {
    id: 'pulley-pennell',
    names: {
      en: 'Pulley Pennell',
      sv: 'Pulley-pennelltackel',
      nl: 'Pulley-pennellonderlijn',
      de: 'Pulley-Pennell-Vorfach',
      fr: 'Montage poulie Pennell',
      da: 'Pulley-pennelltakel',
      nb: 'Pulley-pennelltakkel',
    },
    difficulty: 'advanced',
    minutes: 15,
    lies: 'touching-bed',
    parts: [
      ...BEACH_LINE,
      {
        kind: 'branch',
        type: 'pulley',
        count: 1,
        tie: 'uni',
        parts: [
          bead('buffer-bead'),
          link('swivel', 'uni'),
          length('snood', 'mono', { cm: [60, 80], mm: [0.55, 0.7], kg: [18, 27] }),
          hook('forged', ['3/0', '5/0'], bait('squid', { lengthCm: [10, 15] }), {
            tie: 'uni',
            mount: 'pennell',
          }),
        ],
      },
      length('body', 'mono', { cm: [90, 110], ...CASTING_STRENGTH }),
      link('bait-clip', 'uni'),
      weight('grip-lead', [140, 170]),
    ],
  },
  'boat-paternoster': {
    id: 'boat-paternoster',
    names: {
      en: 'Boat paternoster',
      sv: 'Paternostertackel',
      nl: 'Bootpaternoster',
      de: 'Boots-Paternoster',
      fr: 'Pater-noster de bateau',
      da: 'Paternostertakel',
      nb: 'Paternostertakkel',
    },
    difficulty: 'moderate',
    minutes: 10,
    lies: 'touching-bed',
    parts: [
      mainLine('braid', { mm: [0.2, 0.25], kg: [14, 20] }),
      link('swivel', 'uni'),
      length('body', 'mono', { cm: [130, 180], mm: [0.6, 0.7], kg: [20, 27] }),
      {
        kind: 'branch',
        type: 'dropper-loop',
        count: 2,
        tie: 'dropper-loop',
        parts: [
          length('snood', 'mono', { cm: [20, 35], mm: [0.4, 0.5], kg: [10, 14] }),
          hook('long-shank', ['1', '3/0'], bait('mackerel-strip', { lengthCm: [4, 8] }), {
            tie: 'uni',
          }),
        ],
      },
      weight('boat-lead', [110, 280], { tie: 'figure-eight-loop' }),
    ],
  },
  'sliding-boom': {
    id: 'sliding-boom',
    names: {
      en: 'Sliding boom ledger',
      sv: 'Glidbomstackel',
      nl: 'Montage met schuifafhouder',
      de: 'Grundmontage mit Laufboom',
      fr: 'Montage à coulisseau',
      da: 'Glidebomstakel',
      nb: 'Glidebomtakkel',
    },
    difficulty: 'easy',
    minutes: 7,
    lies: 'on-bed',
    parts: [
      mainLine('braid', { mm: [0.28, 0.33], kg: [22, 30] }),
      weight('boat-lead', [170, 450], { hanger: 'sliding-boom' }),
      bead('buffer-bead'),
      link('swivel', 'uni'),
      length('trace', 'mono', { cm: [90, 150], mm: [0.8, 1], kg: [30, 45] }),
      hook('circle', ['5/0', '8/0'], bait('mackerel-strip', { lengthCm: [12, 20] }), {
        tie: 'snell',
      }),
    ],
  },
} satisfies Record<string, Rig>;
