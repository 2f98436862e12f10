import { openOutside } from '../services/adapters/outsideLinks';
import { accountApi } from '../store/features/account';
import { Button, Inline, Text } from './ui';

/** The operator's terms and privacy pages, where they have set any. */
export function TermsNotice() {
  const { termsUrl, privacyUrl } = accountApi.useServerInfoQuery().data ?? {};
  return (
    <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
      <Text variant="small" colour="muted" centred>
        {termsUrl ? 'By signing in you accept the terms.' : 'No password. New here? This signs you up.'}
      </Text>
      {termsUrl ? (
        <Button title="Terms" look="bare" size="small" onPress={() => openOutside(termsUrl)} />
      ) : null}
      {privacyUrl ? (
        <Button title="Privacy" look="bare" size="small" onPress={() => openOutside(privacyUrl)} />
      ) : null}
    </Inline>
  );
}
