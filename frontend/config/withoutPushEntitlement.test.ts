import { withoutPushEntitlement } from './withoutPushEntitlement';

it('removes aps-environment and keeps the other entitlements', async () => {
  const config = withoutPushEntitlement({ name: 'Pitchoun', slug: 'pitchoun' });
  const associatedDomains = { 'com.apple.developer.associated-domains': ['applinks:example.org'] };

  const { modResults } = await config.mods.ios.entitlements({
    ...config,
    modRequest: {},
    modResults: { 'aps-environment': 'development', ...associatedDomains },
  });

  expect(modResults).toEqual(associatedDomains);
});
