import { describe } from "vitest"
import { under } from "../cases.test-support"

describe("replacing a branch or the files in work is a delete", () => {
  under(["git *", "hg *", "jj *"], {
    delete: `
      git fetch origin +main:main
      git fetch -f origin main:main
      git pull --force origin main:old
      git sparse-checkout clean -f
      hg update -C
      hg up --clean default
      hg rollback
      jj restore`,
    allow: `
      git fetch origin main:main
      git fetch -f https://a.example/a main
      git fetch origin +refs/heads/main:refs/remotes/origin/main
      hg update default`,
  })
})
