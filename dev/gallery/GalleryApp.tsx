import '../preview/chinese-fonts.css'
import '../preview/text-areas.css'

import { type ReactElement, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

import { AppFrame } from '@/components/common/app-frame'
import { TabBar, tabNames, TabScene } from '@/components/common/tab-bar'
import { ServicesContext } from '@/device/services'
import { noop } from '@/lib/fixtures'

import { previewServices } from '../preview/services'
import { allFixtures, type Fixture } from './fixture-index'
import { GalleryIndex } from './GalleryIndex'

/** The safe areas of a phone with a notch and a home indicator. */
const phoneInsets = { top: 47, bottom: 34, left: 0, right: 0 }

function subscribeToHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange)
  return () => window.removeEventListener('hashchange', onChange)
}

function setHash(id: string): void {
  window.location.hash = id
}

/** Lists every fixture, or renders the one that the URL's fragment names. */
export default function GalleryApp(): ReactElement {
  const id = useSyncExternalStore(subscribeToHash, () => decodeURI(window.location.hash.slice(1)))
  const fixture = allFixtures.find((candidate) => candidate.id === id)
  return (
    <ServicesContext value={previewServices}>
      <SafeAreaInsetsContext value={phoneInsets}>
        <AppFrame>
          {fixture ? (
            <FixtureFrame fixture={fixture} key={id} />
          ) : (
            <GalleryIndex onOpen={setHash} />
          )}
        </AppFrame>
      </SafeAreaInsetsContext>
    </ServicesContext>
  )
}

function FixtureFrame({ fixture: { id, element, tab } }: { fixture: Fixture }): ReactElement {
  return (
    <View style={styles.frame} testID={`fixture:${id}`}>
      {tab ? (
        <>
          <TabScene>{element}</TabScene>
          <TabBar onSelect={noop} selectedTab={tab} tabs={tabNames} />
        </>
      ) : (
        element
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})
