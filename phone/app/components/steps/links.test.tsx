import { act, render, screen } from "@testing-library/react-native"
import { ConfirmationHost } from "@/components"
import { addressOf, offerLink } from "./links"

test("a look-alike letter in a link's host does not pass for the real one", () => {
  render(<ConfirmationHost />)
  act(() => void offerLink(addressOf("https://sh\u043ep.example/")))
  expect(screen.getByText(/goes to sh%D0%BEp\.example/)).toBeOnTheScreen()
})
