import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui/ToastHost';
import { useBundledFonts } from './hooks/useBundledFonts';
import { RootStack } from './navigation/RootStack';
import { SignInScreen } from './screens/SignInScreen';
import { restoreSession, useSessionStore } from './store/sessionStore';
import { colors } from './theme';

export function App() {
  const fontsReady = useBundledFonts();
  const phase = useSessionStore((session) => session.phase);
  useEffect(() => void restoreSession(), []);

  // Sign-in stands outside the navigator, so the address that the app was opened at waits for it.
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {/* iOS insets each page's scroll view. This measures from its parent, so it stands at the root. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.root}
        >
          {fontsReady && phase === 'signedOut' && <SignInScreen />}
          {fontsReady && phase === 'signedIn' && <RootStack />}
        </KeyboardAvoidingView>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
