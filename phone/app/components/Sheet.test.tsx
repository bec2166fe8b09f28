import { act, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { Sheet, Text } from "."

const sheets = (shown) =>
  ["first", "second"].map((name) => (
    <Sheet key={name} open={name === shown} title="Sheet" onClose={() => {}}>
      <Text>{name}</Text>
    </Sheet>
  ))

test("on iOS, a sheet that follows another waits until that one has faded", () => {
  jest.useFakeTimers()
  render(<>{sheets("first")}</>)
  expect(screen.getByText("first")).toBeOnTheScreen()
  screen.rerender(<>{sheets("second")}</>)
  expect(screen.queryByText("second") === null).toBe(Platform.OS === "ios")
  act(() => jest.advanceTimersByTime(600))
  expect(screen.getByText("second")).toBeOnTheScreen()
})
