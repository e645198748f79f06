import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layoutStyles, sizes, spacing, textStyles } from '../theme';
import { IconButton } from './IconButton';

function Header({ title, onBack, actions, style }) {
  return (
    <View style={[styles.header, style]}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <Text
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[onBack ? textStyles.title : textStyles.screenTitle, layoutStyles.fill]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

function ScrollingBody({ columnStyle, footer, bottomInset, children }) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        style={layoutStyles.fill}
        contentContainerStyle={[styles.content, columnStyle]}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

/**
 * The frame of every screen: safe areas, a header, a width-bounded body and a `footer` that stays above the keyboard.
 * With `onBack` the header is a detail header. With `isScrollable` false the children supply their own list.
 */
export function Screen({
  title,
  onBack,
  actions,
  footer,
  isScrollable = true,
  maxWidth = sizes.maxContentWidth,
  children,
}) {
  const insets = useSafeAreaInsets();
  // The tab bar includes the bottom inset.
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight ? 0 : insets.bottom,
  };
  const columnStyle = [styles.column, { maxWidth }];
  const footerView = footer && <View style={[styles.footer, columnStyle]}>{footer}</View>;

  return (
    <View style={[styles.screen, insetStyle]}>
      {title ? <Header title={title} onBack={onBack} actions={actions} style={columnStyle} /> : null}
      {isScrollable ? (
        <ScrollingBody columnStyle={columnStyle} footer={footerView} bottomInset={tabBarHeight ?? insets.bottom}>
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
          <View style={[styles.fixedBody, columnStyle]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

/** A `Screen` on the stack, whose back button pops it. */
export function DetailScreen(screenProps) {
  const navigation = useNavigation();
  return <Screen onBack={navigation.goBack} {...screenProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...layoutStyles.boundedColumn, paddingHorizontal: spacing.md },
  header: { ...layoutStyles.row, minHeight: sizes.touchTarget + spacing.lg, paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  fixedBody: { flex: 1, gap: spacing.sm },
  // Opaque, because the keyboard lifts it over the body.
  footer: { gap: spacing.sm, paddingVertical: spacing.sm, backgroundColor: colors.background },
});
