import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, ChoiceGroup, FieldRow, Section, SwitchRow } from '@/shared/components';
import { ServicesContext } from '@/shared/state';
import { colors, layoutStyles, spacing, textStyles } from '@/shared/theme';
import { DEMO_LOGIN, NEW_LOGIN } from '../testLogins';
import { ClockSection } from './ClockSection';

const PERMISSION_SWITCHES = {
  deniesCamera: 'Refuse camera',
  deniesHealth: 'Refuse health store',
  deniesNotifications: 'Refuse notifications',
};
const BILLING_OPTIONS = ['trial', 'active', 'expired', 'failure'].map((value) => ({ value, label: value }));

function PanelContent({ services, controls, onClose }) {
  const controlValues = useStore(controls);
  const { isOnline } = useStore(services.deviceStatus);

  async function signIn(login) {
    await services.auth.signIn(login);
    onClose();
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Button isCompact title="Close dev panel" onPress={onClose} />
      <Section title="Test logins">
        <FieldRow>
          <Button isCompact variant="secondary" title="Demo login" onPress={() => signIn(DEMO_LOGIN)} />
          <Button isCompact variant="secondary" title="New login" onPress={() => signIn(NEW_LOGIN)} />
        </FieldRow>
      </Section>
      <ServicesContext value={services}>
        <ClockSection />
      </ServicesContext>
      <Section title="Device">
        <SwitchRow
          title="Offline"
          value={!isOnline}
          onChange={(isOffline) => services.deviceStatus.setState({ isOnline: !isOffline })}
        />
        {Object.entries(PERMISSION_SWITCHES).map(([name, title]) => (
          <SwitchRow
            key={name}
            title={title}
            value={controlValues[name]}
            onChange={(value) => controls.setState({ [name]: value })}
          />
        ))}
      </Section>
      <ChoiceGroup
        label="Next purchase or restore"
        options={BILLING_OPTIONS}
        value={controlValues.billingOutcome}
        onChange={(billingOutcome) => controls.setState({ billingOutcome })}
      />
    </ScrollView>
  );
}

/** Wraps the app with a handle in its left margin that opens the stand-ins' controls. */
export function DevPanel({ children, ...contentProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={layoutStyles.fill}>
      {children}
      {isOpen ? (
        <PanelContent {...contentProps} onClose={() => setIsOpen(false)} />
      ) : (
        <Pressable role="button" aria-label="Open dev panel" style={styles.handle} onPress={() => setIsOpen(true)}>
          <Text style={styles.handleText}>{'D\nE\nV'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    width: 14,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceTop,
  },
  handleText: { ...textStyles.caption, textAlign: 'center' },
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  content: {
    ...layoutStyles.boundedColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
});
