export function opensAnyProgram([program = "", next = ""]: string[]): boolean {
  return (
    /[\uFDD1-\uFDD4]/.test(program) ||
    (/^(ba|z)?sh$|^python|^node$|^sudo$/.test(program) && /[\uFDD1-\uFDD4]/.test(next))
  )
}
