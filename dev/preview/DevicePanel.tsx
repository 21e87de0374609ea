import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { type ReactElement, useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { radius, spacing } from '@/theme/tokens'
import { createThemedStyles } from '@/theme/use-theme'

import { insertTestSim } from '../stand-ins/carrier'
import { type PermissionName, setPermission, useDeviceState } from '../stand-ins/device-state'
import { getFloatingCardStyle } from './floating-card-style'
import { shareSampleFile, takeSamplePhoto } from './sample-phone'

export const HANDLE_HEIGHT = 16

/** A handle at the top edge that opens the settings of the simulated phone. */
export function DevicePanel(): ReactElement {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Pressable
        aria-expanded={isOpen}
        aria-label="Simulated phone"
        onPress={() => setIsOpen(!isOpen)}
        role="button"
        style={styles.handle}
      >
        <Icon color="textTertiary" icon={SlidersHorizontal} size={12} />
      </Pressable>
      {isOpen && (
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.settings}>
            <DeviceSettings />
            <Button
              label="Add a photo to the library"
              onPress={() => takeSamplePhoto()}
              size="small"
              variant="secondary"
            />
            <Button
              label="Share a file from a chat"
              onPress={shareSampleFile}
              size="small"
              variant="secondary"
            />
          </ScrollView>
        </View>
      )}
    </>
  )
}

function DeviceSettings(): ReactElement {
  const { networkType, lifecycleState, permissions, simPhone } = useDeviceState()
  return (
    <>
      <Setting
        label="Network"
        onChange={(value) => useDeviceState.setState({ networkType: value })}
        options={{ wifi: 'Wi-Fi', cellular: 'Cellular', offline: 'Offline' }}
        value={networkType}
      />
      <Setting
        label="App"
        onChange={(value) => useDeviceState.setState({ lifecycleState: value })}
        options={{ active: 'Foreground', inactive: 'Inactive', background: 'Background' }}
        value={lifecycleState}
      />
      <Setting
        label="SIM"
        onChange={(value) =>
          value === 'test' ? insertTestSim() : useDeviceState.setState({ simPhone: null })
        }
        options={{ test: 'Test login', none: 'None' }}
        value={simPhone ? 'test' : 'none'}
      />
      {(Object.keys(permissions) as PermissionName[]).map((name) => (
        <Setting
          key={name}
          label={`Access to ${name}`}
          onChange={(answer) => setPermission(name, answer)}
          options={{ granted: 'Granted', limited: 'Limited', denied: 'Denied' }}
          value={permissions[name]}
        />
      ))}
    </>
  )
}

interface SettingProps<Value extends string> {
  label: string
  options: Record<Value, string>
  value: Value
  onChange: (value: Value) => void
}

function Setting<Value extends string>(props: SettingProps<Value>): ReactElement {
  const styles = useStyles()
  const values = Object.keys(props.options) as Value[]
  return (
    <View aria-label={props.label} role="group" style={styles.setting}>
      <Text color="textTertiary" variant="caption">
        {props.label}
      </Text>
      <SegmentedControl
        onChange={props.onChange}
        options={values.map((value) => ({ value, label: props.options[value] }))}
        value={props.value}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.fill,
    borderBottomLeftRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
    height: HANDLE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    position: 'absolute',
    top: 0,
  },
  panel: {
    ...getFloatingCardStyle(colors),
    alignSelf: 'center',
    maxHeight: '90%',
    top: spacing.xl,
  },
  settings: { gap: spacing.sm },
  setting: { gap: spacing.xs },
}))
