import Constants from 'expo-constants'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { LegalLinks } from '@/components/settings/legal-links'
import { AppLogo } from '@/components/ui/app-logo'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'

export function AboutScreen() {
  const { t } = useTranslation('settings')
  return (
    <Screen title={t('about.title')}>
      <Column align="center" gap="xs">
        <AppLogo size={72} />
        <Text variant="title">{t('appName')}</Text>
        <Text color="textSecondary">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
        <LegalLinks />
      </Column>
      {(['privacy', 'credits'] as const).map(section => (
        <Fragment key={section}>
          <SectionHeader title={t(`about.${section}Title`)} />
          <Card>
            {Object.entries(t(`about.${section}`, { returnObjects: true })).map(([key, paragraph]) => (
              <Text key={key}>{paragraph}</Text>
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  )
}
