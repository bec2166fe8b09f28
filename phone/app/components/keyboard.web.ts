// The library does nothing in a browser, where `fitAboveKeyboard` has its job.
export { Fragment as KeyboardProvider } from "react"
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from "react-native"
