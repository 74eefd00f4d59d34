import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Checkbox, Notice, Text } from '@/components/common';
import { InputScrollView } from '@/components/common/InputScrollView';
import { Logo } from '@/components/shell/Logo';
import { CodeForm } from '@/components/signIn/CodeForm';
import { EmailForm } from '@/components/signIn/EmailForm';
import { useAuth } from '@/hooks';

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasSessionExpired } = useAuth();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  const [isPersistent, setIsPersistent] = useState(false);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <InputScrollView
        role="main"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerClassName="grow items-center justify-center p-6"
      >
        <View className="w-full max-w-[440px] gap-4 wide:rounded-2xl wide:border wide:border-border wide:bg-card wide:p-10">
          <View className="mb-4 items-center gap-1">
            <Logo size={72} />
            <Text
              variant="display"
              color="info"
              role="heading"
              className="mt-3"
            >
              Rotaloom
            </Text>
            <Text variant="lead" color="muted" className="text-center">
              Shifts, documents and pay in one place
            </Text>
          </View>
          {hasSessionExpired && !isCodeSent && (
            <Notice
              tone="info"
              message="You have been signed out. Sign in again to carry on."
            />
          )}
          {isCodeSent ? (
            <CodeForm
              email={email}
              isPersistent={isPersistent}
              onChangeEmail={() => setProgress({ email, isCodeSent: false })}
            />
          ) : (
            <EmailForm
              defaultEmail={email}
              onCodeSent={(sentTo) =>
                setProgress({ email: sentTo, isCodeSent: true })
              }
            >
              {Platform.OS === 'web' && (
                <Checkbox
                  label="Keep me signed in"
                  value={isPersistent}
                  onChange={setIsPersistent}
                />
              )}
            </EmailForm>
          )}
        </View>
      </InputScrollView>
    </KeyboardAvoidingView>
  );
}
