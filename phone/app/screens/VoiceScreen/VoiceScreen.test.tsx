import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { ConfirmationHost, DictateButton, ToastHost } from "@/components"
import { anAgent, aUser } from "@/standIns/records.test-support"
import { standIn } from "@/standIns/relay.test-support"
import { fakeSpeech } from "@/standIns/speech.test-support"
import { VoiceScreen } from "./VoiceScreen"

const Stack = createNativeStackNavigator()
const dictated = jest.fn()
const Composer = () => <DictateButton onText={dictated} />
const button = (name) => screen.getByRole("button", { name })
const tap = (name) => act(async () => void fireEvent.press(button(name)))

async function open(component, { isPro = true, version = 34, ...speech } = {}) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version)
  Object.assign(fakeSpeech, { onDevice: true, microphone: "granted", starts: [] }, speech)
  await standIn.signIn({ user: aUser({ isPro }) })
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Voice" component={component} />
      </Stack.Navigator>
      {component !== VoiceScreen && <ToastHost />}
      <ConfirmationHost />
    </NavigationContainer>,
  )
  await standIn.pass(0)
}

test("held speech is recognised on the device and sent as a voice instruction", async () => {
  await open(VoiceScreen)
  fireEvent(button("Hold to talk"), "pressIn")
  act(() => fakeSpeech.say("Buy milk", true))
  act(() => fakeSpeech.say(" too"))
  fireEvent(button("Hold to talk"), "pressOut")
  expect(fakeSpeech.starts).toMatchObject([{ requiresOnDeviceRecognition: true }])
  expect(standIn.socket.sent).toMatchObject([
    { type: "message", agentId: "a1", text: "Buy milk too", source: "voice" },
  ])
})

test.each([
  ["Pro lapses", { type: "user.updated", user: aUser() }],
  ["the agent stops", { type: "agent.status", agent: anAgent({ status: "stopped" }) }],
])("the microphone closes when %s", async (_, frame) => {
  await open(VoiceScreen)
  fireEvent.press(screen.getByRole("checkbox", { name: "Continuous" }))
  await tap("Start listening")
  expect(fakeSpeech.recording).toBe(true)
  await standIn.replay(frame)
  expect(fakeSpeech.recording).toBe(false)
})

test("the composer's microphone fills the field and sends nothing", async () => {
  await open(Composer)
  await tap("Voice")
  act(() => fakeSpeech.say("Skip the videos"))
  await tap("Done")
  expect(dictated.mock.calls).toEqual([["Skip the videos"]])
  expect(standIn.socket.sent).toEqual([])
})

test.each([
  [{ isPro: false }, "Upgrade to Pro"],
  [{ microphone: "denied" }, /may not use the microphone/],
])("with %j the microphone explains itself and does not record", async (how, words) => {
  await open(Composer, how)
  await tap("Voice")
  expect(screen.getByText(words)).toBeOnTheScreen()
  expect(fakeSpeech.starts).toEqual([])
})

// Android 12 claims on-device recognition, but the library would use the network there.
const unsupported = Platform.OS === "android" ? { version: 32 } : { onDevice: false }

test("an unsupported phone has no microphone button", async () => {
  await open(Composer, unsupported)
  expect(screen.queryByRole("button", { name: "Voice" })).toBeNull()
})

test("an unsupported phone is told why", async () => {
  await open(VoiceScreen, unsupported)
  expect(screen.getByText(/never sends audio away/)).toBeOnTheScreen()
})
