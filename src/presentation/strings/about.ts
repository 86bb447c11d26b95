export const aboutStrings = {
  title: 'About & privacy',
  appName: 'Keepspoon',
  tagline: 'A private home for the recipes you already have.',
  formatVersion: (version: string): string => `Version ${version}`,
  privacy: 'Privacy',
  goodToKnow: 'Good to know',
};

export const aboutStatements = {
  storage: {
    title: 'Everything stays on this phone',
    message:
      'No account, no ads and no data collection. Your recipes leave only when you back up, export, print or share them.',
  },
  network: {
    title: 'Online for only two things',
    message:
      'A web import that you start fetches that page and its photo. Your app store handles buying, restoring and checking the Cookbook Pack.',
  },
  cloudBackup: {
    title: 'Kept out of cloud backups',
    message:
      'Your data is left out of this phone’s automatic backups. To move to a new phone, create an encrypted backup and restore it there.',
  },
  uninstall: {
    title: 'Uninstalling removes everything',
    message:
      'Only the backups and exports you saved elsewhere remain. A Cookbook Pack you bought can be restored for free.',
  },
  tags: {
    title: 'Tags are your own words',
    message: 'Keepspoon shows them as you typed them. It doesn’t check them or judge any recipe.',
  },
};
