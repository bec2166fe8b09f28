import { act, render, screen } from "@testing-library/react-native"
import { List } from "./List"
import { Text } from "./Text"

const listOf = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />

test("a row may report its size after the list has shrunk past it", () => {
  jest.useFakeTimers()
  render(listOf(["du", "df", "git"]))
  let cell = screen.getByText("git")
  while (!cell.props.onLayout) cell = cell.parent
  const { onLayout } = cell.props
  screen.rerender(listOf(["du"]))
  const late = () => act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } }))
  expect(late).not.toThrow()
})
