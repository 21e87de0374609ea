import Bell from 'lucide-react-native/icons/bell'
import Camera from 'lucide-react-native/icons/camera'
import Download from 'lucide-react-native/icons/download'
import LogOut from 'lucide-react-native/icons/log-out'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactElement, ReactNode } from 'react'

import { defineFixtures, noop } from '@/lib/fixtures'

import { Banner } from './banner'
import { BrandMark } from './brand-mark'
import { Button } from './button'
import { Card } from './card'
import { Chip, ChipRow } from './chip'
import { Dialog } from './dialog'
import { FileIcon } from './file-icon'
import { ListRow } from './list-row'
import { Panel } from './panel'
import { ProgressBar } from './progress-bar'
import { PromptDialog } from './prompt-dialog'
import { RowGroup } from './row-group'
import { Screen } from './screen'
import { SegmentedControl } from './segmented-control'
import { Sheet } from './sheet'
import { PermissionState } from './states'
import { SwitchRow } from './switch-row'
import { Text } from './text'
import { TextField } from './text-field'
import { Toast } from './toast'

function PrimitivesScreen({
  content,
  overlay,
}: {
  content: ReactNode
  overlay?: ReactNode
}): ReactElement {
  return (
    <>
      <Screen isScrollable onBack={noop} title="Primitives">
        {content}
      </Screen>
      {overlay}
    </>
  )
}

const segments = ['Files', 'Vault', 'Groups', 'Backup'].map((label) => ({ label, value: label }))

const controls = (
  <Card isPadded>
    <BrandMark />
    <SegmentedControl onChange={noop} options={segments} value="Files" />
    <ChipRow>
      <Chip count={3} isSelected label="Inbox" onPress={noop} />
      <Chip label="Lin Wei" onPress={noop} />
      <Chip isInvalid label="lin@" onPress={noop} />
    </ChipRow>
    <TextField label="Address" placeholder="name@harbour.example" />
    <TextField
      defaultValue="secret"
      error="That password didn’t work."
      label="Password"
      secureTextEntry
    />
    <Panel color="accentAi" icon={Sparkles} title="AI Summary">
      <Text variant="secondary">The review moves to Thursday at 14:00.</Text>
    </Panel>
    <ProgressBar label="Upload" value={0.6} />
    <Button label="Save" onPress={noop} />
    <Button icon={Download} label="Download" onPress={noop} variant="secondary" />
  </Card>
)

const rows = (
  <>
    <Banner
      action={{ label: 'View', onPress: noop }}
      message="Offline. 1 mail waits in the outbox."
    />
    <Banner message="Storage full" tone="error" />
    <RowGroup separatorInset={48} title="Settings">
      <ListRow hasChevron icon={Bell} onPress={noop} title="Notifications" value="Push, SMS" />
      <SwitchRow icon={Wifi} onValueChange={noop} title="Wi-Fi only" value />
      <SwitchRow
        icon={Camera}
        onValueChange={noop}
        subtitle="532 waiting"
        title="Photos"
        value={false}
      />
      <ListRow icon={LogOut} isDestructive onPress={noop} title="Sign out" />
    </RowGroup>
    <RowGroup separatorInset={68} title="Files">
      <ListRow
        leading={<FileIcon isFolder mime="" />}
        subtitle="37 items"
        title="Mail attachments"
      />
      <ListRow
        leading={<FileIcon mime="application/pdf" />}
        subtitle="2.4 MB"
        title="Launch plan.pdf"
        trailing={<Button label="Open" onPress={noop} size="small" variant="secondary" />}
      />
    </RowGroup>
  </>
)

export const fixtures = defineFixtures(PrimitivesScreen, {
  controls: { content: controls },
  rows: {
    content: rows,
    overlay: (
      <Toast toast={{ message: 'Moved to Trash', action: { label: 'Undo', onPress: noop } }} />
    ),
  },
  permission: {
    content: (
      <PermissionState
        icon={Camera}
        message="Allow the camera to scan text."
        onGrant={noop}
        title="Camera is off"
      />
    ),
  },
  sheet: {
    content: rows,
    overlay: (
      <Sheet isOpen onClose={noop} title="Launch plan.pdf">
        <ListRow icon={Download} onPress={noop} title="Download" />
        <ListRow icon={Bell} isSelected onPress={noop} title="Notify me" />
      </Sheet>
    ),
  },
  confirm: {
    content: rows,
    overlay: (
      <Dialog
        confirmLabel="Delete"
        isDestructive
        message="12 files will be gone for good."
        onCancel={noop}
        onConfirm={noop}
        title="Empty Trash?"
      />
    ),
  },
  prompt: {
    content: rows,
    overlay: (
      <PromptDialog
        confirmLabel="Rename"
        initialValue="Receipts"
        label="Name"
        onClose={noop}
        title="Rename folder"
      />
    ),
  },
})
