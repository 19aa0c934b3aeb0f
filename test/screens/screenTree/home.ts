import { defineRoute, defineSheet, defineTab } from './defineScreen';

const FORECAST = defineRoute('forecast', '/forecast', 'forecast.title', {
  children: [
    defineRoute('day-chart', '/day/[date]', 'common.tomorrow'),
    defineRoute('six-weeks', '/six-weeks', 'forecast.links.sixWeeks', {
      children: [defineTab('almanac', 'forecast.sixWeeks.almanac')],
    }),
    defineRoute('regions', '/regions', 'forecast.links.regions'),
    defineRoute('verification', '/verification', 'forecast.links.verification'),
  ],
});

const PLANS = defineRoute('plans', '/plans', 'planning.title', {
  children: [
    defineRoute('plan-new', '/plans/new', 'planning.add', {
      children: [defineSheet('plan-destination', 'planning.destination.label')],
    }),
    {
      name: 'plan',
      route: '/plans/[id]',
      dataSet: 'season',
      open: (driver) => driver.tap(/V[äæe]ner/),
      children: [
        defineTab('plan-tackle', 'planning.view.tackle'),
        defineTab('plan-checklist', 'planning.view.checklist'),
        defineRoute('plan-edit', '/plans/edit', 'planning.form.editTitle'),
      ],
    },
  ],
});

export const HOME_SCREENS = [
  {
    name: 'target-sheet',
    open: ({ tapName, t, getEntryName }) =>
      tapName(t('species.target', { name: getEntryName('fish', 'pike') })),
  },
  defineSheet('advice-reasons', 'advice.why'),
  defineRoute('why', '/why', 'why.title'),
  FORECAST,
  defineRoute('ecology', '/ecology', 'insights.ecology.link', {
    children: [
      defineTab('ecology-calendar', 'insights.ecology.view.calendar'),
      defineTab('ecology-food-web', 'insights.ecology.view.web'),
    ],
  }),
  PLANS,
];
