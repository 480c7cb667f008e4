import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Button,
  Column,
  EmailField,
  ErrorBanner,
  FocusedStatusBar,
  Logo,
  Row,
  Screen,
  Text,
  useIsShortWindow,
} from '../../base/components';
import {GlassesRecordingPrompt} from '../glasses/GlassesRecordingPrompt';
import {useLocale} from '../../base/i18n';
import {createStyles, SPACING} from '../../base/theme';
import {UploadCard} from '../uploads/UploadCard';
import {useUploads} from '../uploads/useUploads';
import {CurrentPasswordField} from './accountFields';
import {usePasswordSignIn, useSignInMail} from './useSignIn';

export function SignInScreen({navigation}) {
  const styles = useStyles();
  const {getText} = useLocale();
  const {top} = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const {control, handleSubmit, getValues, setFocus, trigger, clearErrors} = useForm({
    defaultValues: {email: '', password: ''},
  });
  const traineeUploads = useUploads({kind: 'attempt'});
  const passwordSignIn = usePasswordSignIn();
  const signInMail = useSignInMail();

  const submitPassword = handleSubmit((credentials) => {
    signInMail.reset();
    passwordSignIn.mutate(credentials);
  });

  async function sendSignInMail() {
    passwordSignIn.reset();
    clearErrors();
    if (await trigger('email', {shouldFocus: true})) {
      const request = {email: getValues('email').trim(), purpose: 'signIn'};
      signInMail.mutate(request, {onSuccess: () => navigation.navigate('VerifyCode', request)});
    }
  }

  function openEmailEntry(purpose) {
    navigation.navigate('EmailEntry', {purpose, email: getValues('email')});
  }

  return (
    <Screen header={<View style={[styles.statusBarBackground, {height: top}]} />} contentStyle={styles.content}>
      <FocusedStatusBar isOnDark />
      <Column gap="xs" style={[styles.hero, isShortWindow && styles.shortHero]}>
        <Logo size={isShortWindow ? 48 : 64} />
        <Text variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.3} style={styles.appName}>
          Stepwright
        </Text>
        <Text color="onHeader">{getText('auth.tagline')}</Text>
      </Column>
      <Column gap="md" style={styles.form}>
        <GlassesRecordingPrompt />
        {traineeUploads.map((upload) => (
          <UploadCard key={upload.id} upload={upload} />
        ))}
        <Text variant="heading">{getText('auth.signIn')}</Text>
        <EmailField
          control={control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <CurrentPasswordField
          control={control}
          name="password"
          label={getText('auth.password')}
          enterKeyHint="go"
          onSubmitEditing={submitPassword}
        />
        <ErrorBanner error={passwordSignIn.error ?? signInMail.error} />
        <Button label={getText('auth.signIn')} isLoading={passwordSignIn.isPending} onPress={submitPassword} />
        <Button
          label={getText('auth.sendLink')}
          icon="email-outline"
          variant="outline"
          isLoading={signInMail.isPending}
          onPress={sendSignInMail}
        />
        <Button
          label={getText('auth.forgotPassword')}
          variant="text"
          size="compact"
          onPress={() => openEmailEntry('reset')}
        />
      </Column>
      <Column style={styles.signUp}>
        <Row isWrapping gap="none" style={styles.centered}>
          <Text variant="small" color="secondaryText">
            {getText('auth.newHere')}
          </Text>
          <Button
            label={getText('auth.createAccount')}
            variant="text"
            size="compact"
            onPress={() => openEmailEntry('create')}
          />
        </Row>
        <Text variant="small" color="secondaryText" isCentered>
          {getText('auth.freeOffer')}
        </Text>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  statusBarBackground: {backgroundColor: colors.header},
  content: {paddingTop: 0, paddingHorizontal: 0},
  hero: {backgroundColor: colors.header, paddingHorizontal: SPACING.xl, paddingTop: 64, paddingBottom: 36},
  shortHero: {paddingTop: SPACING.lg, paddingBottom: SPACING.lg},
  appName: {fontSize: 32, lineHeight: 38, paddingTop: SPACING.md},
  form: {flexGrow: 1, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md},
  signUp: {paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm},
  centered: {justifyContent: 'center'},
}));
