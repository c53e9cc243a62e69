import {useTranslation} from 'react-i18next';
import {isManager} from '../../../../rules/staff.js';
import {chooseAction, Row} from '../../components';
import useUser from '../../hooks/useUser';
import {chooseLanguage, chosenLanguage, LANGUAGES} from '../../locales';
import {go} from '../../navigation/go';
import {openPublicPage} from '../../services/otherApps/publicPages';
import confirmLogOut from '../../components/account/confirmLogOut';
import Section from './Section';

const FOLLOW_DEVICE = 'device';
const PUBLIC_PAGES = {
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
  'child-safety': 'hand-left-outline',
  contact: 'help-buoy-outline',
};

export default function SettingRows() {
  const {t, i18n} = useTranslation();
  const user = useUser();
  const {businessId} = user;

  async function switchLanguage() {
    const chosen = await chooseAction({
      title: t('me.language'),
      current: (await chosenLanguage()) ?? FOLLOW_DEVICE,
      options: [
        ...LANGUAGES,
        {value: FOLLOW_DEVICE, label: t('me.deviceLanguage')},
      ],
    });
    if (chosen) await chooseLanguage(chosen === FOLLOW_DEVICE ? null : chosen);
  }

  return (
    <>
      <Section title={t('me.settings')}>
        <Row
          icon="language-outline"
          title={t('me.language')}
          value={LANGUAGES.find(({value}) => value === i18n.language).label}
          onPress={switchLanguage}
        />
        <Row
          icon="storefront-outline"
          title={t(businessId ? 'me.myBusiness' : 'me.join.title')}
          onPress={() =>
            businessId
              ? go('Business', {businessId, tab: 'reviews'})
              : go('JoinBusiness')
          }
        />
        {isManager(user) && (
          <>
            <Row
              icon="create-outline"
              title={t('me.details.title')}
              onPress={() => go('BusinessDetails')}
            />
            <Row
              icon="people-outline"
              title={t('me.team.title')}
              onPress={() => go('Team')}
            />
          </>
        )}
        {Object.entries(PUBLIC_PAGES).map(([page, icon]) => (
          <Row
            key={page}
            role="link"
            icon={icon}
            title={t(`me.pages.${page}`)}
            onPress={() => openPublicPage(`/${page}`)}
          />
        ))}
      </Section>
      <Section title={t('me.account')}>
        <Row
          icon="log-out-outline"
          title={t('auth.logOut.action')}
          right={null}
          onPress={() => confirmLogOut()}
        />
        <Row
          danger
          icon="trash-outline"
          title={t('me.deletion.title')}
          onPress={() => go('DeleteAccount')}
        />
      </Section>
    </>
  );
}
