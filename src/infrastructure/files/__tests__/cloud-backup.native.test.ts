function loadAdapter(nativeModule: object | null): typeof import('../cloud-backup') {
  jest.resetModules();
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    requireOptionalNativeModule: (name: string) => (name === 'CloudBackupExclusion' ? nativeModule : null),
  }));
  return jest.requireActual('../cloud-backup');
}

it('excludes the whole document directory', async () => {
  const excludeDirectory = jest.fn();

  await loadAdapter({ excludeDirectory }).excludeDataFromCloudBackup();

  expect(excludeDirectory).toHaveBeenCalledWith('file:///mock/document/');
});

it('rejects when the exclusion fails', async () => {
  const excludeDirectory = jest.fn().mockRejectedValue(new Error('EPERM'));

  await expect(loadAdapter({ excludeDirectory }).excludeDataFromCloudBackup()).rejects.toThrow('EPERM');
});

it('resolves without the native module, as on Android and in Expo Go', async () => {
  await expect(loadAdapter(null).excludeDataFromCloudBackup()).resolves.toBeUndefined();
});
