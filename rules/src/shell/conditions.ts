import type { TestExpression } from "unbash"
import { readArithmeticWord, type Site } from "./expansions"
import { readWord } from "./words"

const NUMERIC_TEST = /^-(?:eq|ne|lt|le|gt|ge)$/

/** Reads the words of `[[ … ]]`. */
export function readTest(expression: TestExpression, site: Site): void {
  switch (expression.type) {
    case "TestUnary":
      if (expression.operator === "-v") readArithmeticWord(expression.operand, site)
      else readWord(expression.operand, site)
      return
    case "TestBinary":
      for (const side of [expression.left, expression.right]) {
        if (NUMERIC_TEST.test(expression.operator)) readArithmeticWord(side, site)
        else readWord(side, site)
      }
      return
    case "TestLogical":
      return expression.operands.forEach((operand) => readTest(operand, site))
    case "TestNot":
      return readTest(expression.operand, site)
    case "TestGroup":
      return readTest(expression.expression, site)
  }
}
