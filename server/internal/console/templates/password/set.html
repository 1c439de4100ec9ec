{{define "title"}}{{t "password.choose"}}{{end}}

{{define "body"}}{{template "gate" .}}{{end}}

{{define "content"}}
{{/* The token is in the action so that the address of a refused form still works. */}}
<form method="post" action="/console/set-password?token={{.Form.Values.Get "token"}}" class="stack">
  <p class="muted">{{t "password.account" "Email" .Data.Email}}</p>
  <input type="text" autocomplete="username" value="{{.Data.Email}}" hidden>
  {{template "newPasswordFields" .}}
  <button class="button primary">{{t "password.saveAndSignIn"}}</button>
</form>
{{end}}
