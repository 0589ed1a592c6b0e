import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { fillField, flushUpdates, pressButton } from '@test/support/interactions'
import { advanceClock, changeAppState, quitApp, relaunchApp, renderApp } from '@test/support/render-app'
import { createSignedInApp, setConnected } from '@test/support/render-signed-in'
import { fetchMessages, VOICE_BYTES } from '@test/support/social'
import { sendText, sendVoiceNote, setUpTestServer } from '@test/support/test-server'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { signOut } from '@/services/auth/account'
import { queueTextMessage } from '@/services/chat/queue-message'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
let threadId: string
let context: TestContext
beforeEach(async () => {
  ({ ana, ben, threadId } = await server.createFriends())
  context = await createSignedInApp(server.getSettings(), ana)
})

const getChatTarget = () => ({ name: 'Chat', params: { threadId } } as const)

async function fireMicrophoneEvent(eventName: string, pageX = 300) {
  await fireEvent(screen.getByRole('button', { name: 'Record a voice note' }), eventName, { nativeEvent: { pageX } })
  await flushUpdates()
}

async function holdMicrophone(durationMs: number) {
  await fireMicrophoneEvent('responderGrant')
  await advanceClock(context, durationMs)
}

async function sendTypedText(text: string) {
  await fillField('Message', text)
  await pressButton('Send')
}

function waitForServerMessages(expectedMessages: object[]) {
  return waitFor(async () => expect(await fetchMessages(ben, threadId)).toMatchObject(expectedMessages))
}

describe('voice notes', () => {
  beforeEach(() => renderApp(context, getChatTarget()))

  it('queue in airplane mode, are sent on reconnection and play for the friend', async () => {
    await setConnected(context, false)
    await holdMicrophone(5000)
    await fireMicrophoneEvent('responderRelease')
    expect(screen.getByLabelText(/^Sending, /)).toBeOnTheScreen()

    await setConnected(context, true)
    expect(await screen.findByLabelText(/^Sent, /)).toBeOnTheScreen()

    await quitApp(context)
    const benContext = await createSignedInApp(server.getSettings(), ben)
    await renderApp(benContext, getChatTarget())
    await pressButton('Play voice note, 0:05')
    await screen.findByRole('button', { name: 'Pause voice note, 0:05' })
    await advanceClock(benContext, 2000)
    expect(screen.getByRole('progressbar', { name: 'Voice note' })).toHaveAccessibilityValue({ now: 40 })
  })

  it('are cancelled by sliding left', async () => {
    await holdMicrophone(5000)

    await fireMicrophoneEvent('responderMove', 150)
    await fireMicrophoneEvent('responderRelease', 150)

    expect(screen.getByText('No messages yet')).toBeOnTheScreen()
  })

  it.each([
    ['a tap', ['responderGrant', 'responderRelease']],
    ['a screen reader', ['accessibilityAction']],
  ])('are recorded hands-free from %s', async (_description, eventNames) => {
    for (const eventName of eventNames)
      await fireMicrophoneEvent(eventName)
    await advanceClock(context, 3000)

    await pressButton('Send voice note')

    await waitForServerMessages([{ kind: 'voice', durationSec: 3 }])
  })

  it('stop at two minutes', async () => {
    await holdMicrophone(120_000)
    await advanceClock(context, 10_000)

    expect(screen.getByRole('timer', { name: '2:00' })).toBeOnTheScreen()
  })

  it.each([
    ['a call', () => act(async () => context.voiceRecorder.interruptRecording())],
    ['leaving the app', () => changeAppState('background')],
  ])('keep what was recorded before %s', async (_description, interruptRecording) => {
    await holdMicrophone(4000)
    await interruptRecording()
    await advanceClock(context, 30_000)

    await pressButton('Send voice note')

    await waitForServerMessages([{ durationSec: 4 }])
  })

  it('offer Settings when the microphone is denied', async () => {
    context.voiceRecorder.setPermissionStatus('denied')

    await holdMicrophone(1000)

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

describe('playback', () => {
  beforeEach(async () => {
    const socket = await server.connectSocket(ben)
    for (const durationSec of [5, 7])
      await sendVoiceNote(socket, threadId, await ben.api.uploadMedia('audio', VOICE_BYTES), durationSec)
    await renderApp(context, getChatTarget())
    await pressButton('Play voice note, 0:05')
    await screen.findByRole('button', { name: 'Pause voice note, 0:05' })
  })

  it('plays one note at a time', async () => {
    await pressButton('Play voice note, 0:07')

    await screen.findByRole('button', { name: 'Pause voice note, 0:07' })
    expect(context.voicePlayer.countActivePlayers()).toBe(1)
  })

  it('works offline once downloaded', async () => {
    await advanceClock(context, 5000)
    await setConnected(context, false)

    await pressButton('Play voice note, 0:05')

    expect(screen.getByRole('button', { name: 'Pause voice note, 0:05' })).toBeOnTheScreen()
  })

  it('stops when the chat closes', async () => {
    await pressButton('Back')

    expect(context.voicePlayer.countActivePlayers()).toBe(0)
  })
})

describe('text messages', () => {
  it('appear while the chat is open', async () => {
    const socket = await server.connectSocket(ben)
    await renderApp(context, getChatTarget())

    await sendText(socket, threadId, 'Gym at six?')

    expect(await screen.findByText('Gym at six?')).toBeOnTheScreen()
  })

  it('are sent in order after a force-quit', async () => {
    await renderApp(context, getChatTarget())
    await setConnected(context, false)
    await sendTypedText('One')
    await sendTypedText('Two')

    await relaunchApp(context)
    await setConnected(context, true)

    await waitForServerMessages([{ body: 'One' }, { body: 'Two' }])
  })

  it('are resent by a tap after failing', async () => {
    await queueTextMessage(context, { threadId, body: 'Hi' })
    await context.database.runStatement(`UPDATE outbox_messages SET state = 'failed', failure_count = 3`)
    await renderApp(context, getChatTarget())

    await pressButton('Hi, Not sent. Tap to resend.')

    await waitForServerMessages([{ body: 'Hi' }])
  })

  it('are separated by day', async () => {
    await renderApp(context, getChatTarget())
    await setConnected(context, false)
    await sendTypedText('One')
    await advanceClock(context, 24 * 3_600_000)

    await sendTypedText('Two')

    expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2)
  })

  it('stay as a draft when the chat closes', async () => {
    await renderApp(context, getChatTarget())
    await fillField('Message', 'Half a thought')

    await relaunchApp(context, getChatTarget())

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought')
  })

  it('are previewed as a draft in the list of chats', async () => {
    await renderApp(context, { name: 'Chats' })
    await pressButton(/^Ben/)
    await fillField('Message', 'Half a thought')

    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Ben, Draft: Half a thought' })).toBeOnTheScreen()
  })

  it('can be deleted while they are queued offline', async () => {
    await renderApp(context, getChatTarget())
    await setConnected(context, false)
    await sendTypedText('At six')

    await pressButton('Delete unsent message')
    await pressButton('Delete')
    await sendTypedText('At seven')
    await setConnected(context, true)

    await waitForServerMessages([{ body: 'At seven' }])
  })

  it('are kept in the field when too long', async () => {
    await renderApp(context, getChatTarget())

    await sendTypedText('a'.repeat(4001))

    expect(screen.getByText('Use at most 4,000 characters.')).toBeOnTheScreen()
  })
})

describe('a thread with unread messages', () => {
  beforeEach(async () => {
    const socket = await server.connectSocket(ben)
    await sendText(socket, threadId, 'One')
    await sendText(socket, threadId, 'Two')
    await renderApp(context)
    await pressButton('Chat, 2 unread')
    await pressButton('Ben, 2 unread, Two')
  })

  it('is read once it is opened', async () => {
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Ben, Two' })).toBeOnTheScreen()
  })

  it('is readable after an offline launch', async () => {
    await setConnected(context, false)

    await relaunchApp(context, getChatTarget())

    expect(screen.getByText('One')).toBeOnTheScreen()
  })

  it('becomes read-only when the friendship ends', async () => {
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ana.userId })

    expect(await screen.findByText('You’re no longer friends, so this chat is read-only.')).toBeOnTheScreen()
  })
})

describe('an unsent message', () => {
  beforeEach(() => queueTextMessage(context, { threadId, body: 'Hi' }))

  it('cannot be resent in a read-only chat', async () => {
    await context.database.runStatement(`UPDATE outbox_messages SET state = 'failed'`)
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ana.userId })

    await renderApp(context, getChatTarget())

    expect(await screen.findByLabelText('Hi, Not sent')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Hi, / })).toBeNull()
  })

  it('is named before another account signs in', async () => {
    await signOut(context)
    await renderApp(context, { name: 'Account' })

    await pressButton('Sign in with Google')

    expect(await screen.findByText(/^This phone has 1 unsent message from Ana/)).toBeOnTheScreen()
  })
})
