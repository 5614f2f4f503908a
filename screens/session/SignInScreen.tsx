import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { AppText, Hint } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useSignIn } from '@/hooks/session/useSignIn';
import type { Session } from '@/services/core/backendApi';
import { palette, radius, size, space } from '@/styles/tokens';
import { GateLayout } from './GateLayout';

const EXPIRED =
  'Your sign-in has expired. Your changes are safe on this device: sign in with the same account to sync them.';

interface SignInScreenProps {
  expired: boolean;
  onSignedIn: (session: Session) => void;
}

export function SignInScreen({ expired, onSignedIn }: SignInScreenProps): ReactElement {
  const { busy, failure, withGoogle, locally } = useSignIn(onSignedIn);
  return (
    <GateLayout>
      <View style={styles.brand}>
        <Image
          accessibilityLabel="Materials Quoting"
          source={require('@/assets/icon.png')}
          accessible={false}
          style={styles.icon}
        />
        <AppText variant="figure" role="heading" aria-level={1} centered>
          Materials Quoting
        </AppText>
        <AppText color={palette.secondary} centered>
          Know what it costs. Quote to the cent.
        </AppText>
      </View>
      <Card>
        {expired && !failure ? <Notice tint="warning" message={EXPIRED} /> : null}
        {failure ? <Notice tint="danger" message={failure} /> : null}
        <Button
          title="Continue with Google"
          kind={locally ? 'outline' : 'primary'}
          disabled={busy}
          onPress={withGoogle}
        />
        {locally ? <Button title="Use on this computer" icon="computer" disabled={busy} onPress={locally} /> : null}
        <Hint>
          {locally
            ? 'On this computer you need no account, and your data stays here.'
            : 'Sign in once. After that the app works offline, and syncs with your other devices.'}
        </Hint>
      </Card>
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.sm },
  icon: { width: size.textArea, height: size.textArea, marginBottom: space.sm, borderRadius: radius.round },
});
