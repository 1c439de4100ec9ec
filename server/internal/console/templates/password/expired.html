{{define "title"}}{{t "password.linkExpired"}}{{end}}

{{define "body"}}{{template "gate" .}}{{end}}

{{define "content"}}
<p class="muted">{{t "password.linkExpiredAdvice"}}</p>
<a class="button primary" href="/console/forgot-password">{{t "password.reset"}}</a>
<a class="center" href="/console/sign-in">{{t "password.backToSignIn"}}</a>
{{end}}
