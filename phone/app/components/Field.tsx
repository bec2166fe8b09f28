import { useState, type Ref } from "react"
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form"
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native"
import { color, layout, radius, size, space, typeScale } from "@/theme"
import { Text } from "./Text"

interface Props extends TextInputProps {
  label: string
  /** Keeps the label for screen readers only, as in a search box. */
  labelHidden?: boolean
  hint?: string
  error?: string
  /** For commands, paths and codes: no capitals or corrections. */
  verbatim?: boolean
  ref?: Ref<TextInput>
}

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const

export function Field({ label, labelHidden, hint, error, verbatim, style, ...input }: Props) {
  const [focused, setFocused] = useState(false)
  return (
    <View style={layout.tight}>
      {!labelHidden && <Text preset="caption">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        keyboardAppearance="dark"
        placeholderTextColor={color.dim}
        selectionColor={color.dim}
        {...(verbatim && VERBATIM)}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          input.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          input.onBlur?.(event)
        }}
        style={[styles.input, focused && styles.focused, !!error && styles.invalid, style]}
      />
      {error ? (
        <Text preset="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text preset="caption">{hint}</Text>
      )}
    </View>
  )
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<Props, "ref"> {
  control: Control<Values, unknown, Parsed>
  name: FieldPath<Values>
}

/** A Field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Parsed>(
  props: FormFieldProps<Values, Parsed>,
) {
  const { control, name, ...rest } = props
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <Field
      error={error?.message}
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.large,
    minHeight: size.touch,
    padding: space.sm,
    color: color.text,
    backgroundColor: color.surface,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: color.outline,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  focused: { borderColor: color.text },
  invalid: { borderColor: color.dangerText },
})
