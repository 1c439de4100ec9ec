{{define "title"}}{{t "session.signIn"}}{{end}}

{{define "body"}}{{template "gate" .}}{{end}}

{{define "content"}}
{{if .Form.Values.Has "expired"}}<div class="alert">{{icon "info"}}<p>{{t "session.expired"}}</p></div>{{end}}
<form method="post" action="/console/sign-in" class="stack">
  <input type="hidden" name="next" value="{{.Form.Values.Get "next"}}">
  {{template "input" field .Form "email" "common.email" | inputMode "email" | autocomplete "username" | required | autofocus}}
  {{template "input" field .Form "password" "session.password" | type "password" | autocomplete "current-password" | required}}
  <button class="button primary">{{t "session.signIn"}}</button>
</form>
<a class="center" href="/console/forgot-password">{{t "session.forgotPassword"}}</a>
{{end}}
