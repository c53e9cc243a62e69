import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PRICE_STEPS_KRW} from '../../../../rules/finding.js';
import {Text} from '../../components';
import CountedChoice from './CountedChoice';
import {ANY_PRICE, priceLimitOf} from './filters';
import {priceName} from './wording';

export default function PriceChoices({draft, counts, onEdit}) {
  const {t} = useTranslation();
  const chosenKrw = priceLimitOf(draft);
  return (
    <>
      <View role="radiogroup" aria-label={t('explore.price.title')}>
        {[0, ...PRICE_STEPS_KRW].map(krw => (
          <CountedChoice
            key={krw}
            role="radio"
            title={priceName(krw)}
            count={krw ? counts?.prices[krw] : counts?.free}
            checked={krw === chosenKrw}
            onPress={() =>
              onEdit(
                krw === chosenKrw ? ANY_PRICE : {free: !krw, maxPriceKrw: krw},
              )
            }
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" center>
        {t('explore.price.hint')}
      </Text>
    </>
  );
}
