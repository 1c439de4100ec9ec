{{/* A page defines "title" and "content", and optionally "back", "subtitle" and "actions".
     A full-screen page defines "body" instead of "content". */}}
{{define "layout" -}}
<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{template "title" .}} · {{t "layout.product"}}</title>
  {{range staticURLs "logo.svg"}}<link rel="icon" href="{{.}}">{{end}}
  {{range staticURLs "css/*.css"}}<link rel="stylesheet" href="{{.}}">{{end}}
  {{range staticURLs "js/*.js"}}<script type="module" src="{{.}}"></script>{{end}}
</head>
<body data-url="{{.URL.RequestURI}}"{{with .Sidebar}} data-municipality="{{.Municipality}}"{{end}}>
  {{block "body" .}}{{if .Sidebar}}{{template "workspace" .}}{{else}}{{template "gate" .}}{{end}}{{end}}
  <dialog id="confirmation" aria-labelledby="confirmation-title" aria-describedby="confirmation-text">
    <form method="dialog" class="stack">
      <h2 id="confirmation-title">{{t "layout.confirmTitle"}}</h2>
      <p id="confirmation-text"></p>
      <div class="row end">
        <button class="button" value="cancel" autofocus>{{t "common.goBack"}}</button>
        <button class="button primary" value="accept" id="confirmation-accept"></button>
      </div>
    </form>
  </dialog>
</body>
</html>
{{- end}}

{{define "workspace"}}
<a class="skip-link button primary" href="#main">{{t "layout.skip"}}</a>
<div class="workspace">
  {{template "sidebar" .}}
  <main id="main" class="stack">
    {{block "back" .}}{{end}}
    <header class="page-header">
      <div>
        <h1>{{template "title" .}}</h1>
        <p class="muted">{{block "subtitle" .}}{{end}}</p>
      </div>
      <div class="row no-print">{{block "actions" .}}{{end}}</div>
    </header>
    {{template "messages" .}}
    {{block "setupReminder" .}}{{if and (not .Sidebar.Setup.IsComplete) (.Can "manager")}}
    <div class="alert warning no-print">
      {{icon "triangle-alert"}}
      <p>{{t "layout.setupIncomplete"}} <a href="/console/program">{{t "layout.continueSetup"}}</a></p>
    </div>
    {{end}}{{end}}
    {{block "content" .}}{{end}}
  </main>
</div>
{{end}}

{{/* The frame of the pages that need no session. */}}
{{define "gate"}}
<main class="gate">
  <div class="card stack">
    <div class="brand">
      {{template "logo"}}
      <div><strong>{{t "layout.product"}}</strong><span>{{t "layout.console"}}</span></div>
      {{template "languageSwitch" .}}
    </div>
    <h1>{{template "title" .}}</h1>
    {{template "messages" .}}
    {{template "content" .}}
  </div>
</main>
{{end}}

{{define "messages"}}
{{with .Flash}}<div class="alert success no-print" role="status">{{icon "circle-check"}}<p>{{.}}</p></div>{{end}}
{{with .Form.Summary}}<div class="alert danger" role="alert">{{icon "circle-alert"}}<p>{{.}}</p></div>{{end}}
{{end}}
