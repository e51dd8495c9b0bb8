import type { Payment } from '@smart-gas-meter/domain/wire/payments';
import { StyleSheet, View } from 'react-native';
import { FactLine, Rule } from 'src/components/common';
import { gaps } from 'src/theme';
import { referenceOf } from '../receiptModel';

/** Ends the top card, so the thing to quote is in view in every state. */
const Reference = ({ payment }: { payment: Payment }) => (
  <View style={styles.foot}>
    <Rule />
    <FactLine {...referenceOf(payment)} />
  </View>
);

const styles = StyleSheet.create({ foot: { marginBottom: -gaps.medium } });

export default Reference;
