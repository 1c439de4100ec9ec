version: '2'
linters:
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      misspell,
      nilerr,
      nolintlint,
      revive,
      unconvert,
      unparam,
      usetesting,
    ]
  settings:
    misspell:
      ignore-rules: [fulfil]
    depguard:
      rules:
        production-has-no-stand-ins:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/testkit/**', '!$test']
          deny:
            - pkg: sanpoint.app/server/dev
              desc: stand-ins are passed in by the dev entry point
            - pkg: sanpoint.app/server/internal/testkit
              desc: testkit is for tests
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
