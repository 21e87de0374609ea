version: '2'
run:
  build-tags: [integration]
  allow-parallel-runners: true
linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - nilerr
    - nolintlint
    - unconvert
    - unparam
    - usetesting
    - wastedassign
  exclusions:
    presets: [std-error-handling]
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      rules:
        shipped-code:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/*test/*.go', '!**/testenv/**']
          deny:
            - pkg: dialpost.example/server/dev
              desc: shipped code never imports dev/
        domain-code:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/app/**']
          deny:
            - pkg: dialpost.example/server/internal/httpapi
              desc: imports point from httpapi to the domains
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dialpost.example/server]
