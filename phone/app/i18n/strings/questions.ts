export const questions = {
  title: "Question",
  named: "{{name}} asks",
  answer: "Your answer",
  otherAnswer: "Another answer",
  send: "Send answer",
  sending: "Sending “{{text}}”",
  delivered: "Delivered “{{text}}”",
  failed: "Didn't reach {{name}}: “{{text}}”",
  overtaken: "That question has closed without your answer. Your words are in the message box.",
  reached: "{{name}} has your answer",
} as const
