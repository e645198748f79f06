import { Text } from 'react-native';
import { Banner, Button, DetailScreen, FormField } from '@/shared/components';
import { textStyles } from '@/shared/theme';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

export function DeleteAccountScreen({ navigation }) {
  const { form, errorMessage } = useAccountDeletion();

  return (
    <DetailScreen
      title="Delete account"
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            title="Delete my account"
            variant="danger"
            isBusy={form.formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Text style={textStyles.body}>
        This permanently removes your food, weigh-ins, workouts, reviews and coach messages from your account and this
        phone, and disconnects your agents. It can’t be undone.
      </Text>
      <Banner
        tone="warning"
        message="A coach subscription isn’t cancelled by this. Cancel it separately in the App Store or Google Play."
      />
      <Button title="Export my data first" variant="secondary" onPress={() => navigation.navigate('Export')} />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter it to confirm that this is you."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
    </DetailScreen>
  );
}
