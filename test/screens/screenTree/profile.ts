import { defineRoute } from './defineScreen';

const TACKLE_BOX = defineRoute('tackle-box', '/tackle-box', 'lures.box.title', {
  children: [
    defineRoute('tackle-box-new', '/tackle-box/new', 'lures.box.new'),
    {
      name: 'tackle-box-lure',
      route: '/tackle-box/[id]',
      dataSet: 'season',
      open: (driver) => driver.tapEntry('lure', 'soft-sand-eel'),
    },
  ],
});

const LICENCES = defineRoute('licences', '/licences', 'licences.title', {
  children: [
    defineRoute('licence-new', '/licences/new', 'licences.add'),
    {
      name: 'licence',
      route: '/licences/[id]',
      dataSet: 'season',
      open: (driver) => driver.tapName('VISpas'),
      children: [defineRoute('licence-edit', '/licences/edit', 'common.edit')],
    },
  ],
});

const SIGN_IN = defineRoute('sign-in', '/sign-in', 'account.signIn.title', {
  dataSet: 'empty',
  children: [
    {
      name: 'sign-in-code',
      async open(driver) {
        await driver.page.getByRole('textbox').fill('angler@example.test');
        await driver.tapKey('account.signIn.sendCode');
        await driver.sees('angler@example.test');
      },
    },
  ],
});

export const PROFILE = defineRoute('profile', '/profile', 'profile.title', {
  children: [
    defineRoute('prize-fish', '/prize-fish', 'logbook.prize.title'),
    TACKLE_BOX,
    LICENCES,
    defineRoute('pro', '/pro', 'pro.title'),
    defineRoute('settings', '/settings', 'profile.settings', {
      children: [
        SIGN_IN,
        defineRoute('delete-account', '/delete-account', 'account.deletion.title', {
          dataSet: 'season',
        }),
        defineRoute('about', '/about', 'account.about.title'),
      ],
    }),
  ],
});
