import { marbling } from '../engine/markings';
import { spots } from '../engine/spots';
import { tubercles } from '../engine/thorns';
import { ray } from '../plans/ray';

/** A marbled diamond with a short snout, strewn with thorns and with a row of them down the tail. */
export const thornbackRay = ray({
  wing: '0,0 22,-20 70,-78 140,-146 206,-236 268,-306 296,-316 322,-290 376,-204 446,-130 484,-78 474,-34',
  pelvicFin: '440,-50 486,-96 516,-104 520,-76 556,-58 578,-36 540,-14',
  trunk: {
    back: '0,0 100,-40 300,-60 470,-36 560,-25 700,-17 880,-10 1010,-2',
    belly: '100,40 300,60 470,36 560,25 700,17 880,10 1010,2',
    swayDeg: [0, 0, 0, 0, 0, 0, 0, 8, 8, -10, -26],
  },
  tailFins: ['836,-6 856,-32 884,-38 890,-24 884,-4', '904,-4 922,-28 948,-32 954,-20 948,-2'],
  wash: ['#8E7850', '#A08A5E', '#A8946A', '#B8A47E'],
  shade: 0.15,
  markings: [
    marbling({ size: 52, cover: 0.42, colour: '#453620', opacity: 0.42 }),
    spots({
      along: [0.14, 0.92],
      spacing: 62,
      radius: [7, 12],
      shape: 'ragged',
      colour: '#E6D6A6',
      halo: '#54442A',
      opacity: 0.85,
    }),
    spots({ spacing: 19, radius: [1.6, 3.4], colour: '#2A2218', opacity: 0.7 }),
    tubercles({ along: [0.15, 0.75], across: [0.06, 0.92], spacing: 66, radius: 4.6 }),
  ],
  eye: { at: [124, -32], radius: 12, iris: '#CDB464' },
  spiracle: '144,-44 153,-35 149,-22',
  thorns: { from: [196, 826], count: 29 },
});
